import { Words } from '@/components/controls/Words';
import { Card } from '@/components/layout/Card';
import { Heading } from '@/components/layout/Heading';
import { PageFrame } from '@/components/layout/PageFrame';
import { useWording } from '@/i18n/useWording';
import { BUILD } from '@/services/buildFacts';

function LegalDocument({ name }: { name: 'terms' | 'privacy' }) {
  const { t } = useWording();
  const { title, gist, sections } = t(`legal.${name}`, { returnObjects: true });
  const operator = [BUILD.operatorName, BUILD.operatorContact].filter(Boolean).join('\n');
  const parts: { heading: string; text: string }[] = [
    ...Object.values(sections),
    { heading: t('legal.operator'), text: operator || t('legal.noOperator') },
  ];
  return (
    <PageFrame title={title} offlineNotice={null}>
      <Card tone="soft">
        <Words bold>{gist}</Words>
      </Card>
      {parts.map(({ heading, text }, index) => (
        <Card key={heading} gap="m">
          <Heading>{`${index + 1}. ${heading}`}</Heading>
          {text.split('\n').map((paragraph) => (
            <Words key={paragraph} selectable>
              {paragraph}
            </Words>
          ))}
        </Card>
      ))}
    </PageFrame>
  );
}

export const TermsScreen = () => <LegalDocument name="terms" />;
export const PrivacyScreen = () => <LegalDocument name="privacy" />;
