// Text size and language, on the sign-in screen and in Settings.
import { useWording } from '@/i18n/useWording';
import { LANGUAGES, TEXT_SCALES, type MemberPreferences } from '@domain/records/member';
import { Choice } from '../controls/Choice';
import { Words } from '../controls/Words';
import { Column } from '../layout/Column';
import { Grid } from '../layout/Grid';

// Each in its own language, so that it can be found from the other.
const LANGUAGE_NAMES = { ko: '한국어', en: 'English' };

type Display = Pick<MemberPreferences, 'textScale' | 'language'>;

export function DisplayChoices({
  textScale,
  language,
  onChange,
}: Display & { onChange(change: Partial<Display>): void }) {
  const { t } = useWording();
  return (
    <Column>
      <Words bold>{t('signIn.textSize')}</Words>
      <Grid columns={2} minWidth={100}>
        {TEXT_SCALES.map((each) => (
          <Choice
            key={each}
            label={t(`signIn.textSizes.${each}`)}
            selected={each === textScale}
            onPress={() => onChange({ textScale: each })}
          />
        ))}
      </Grid>
      <Words bold>{t('signIn.language')}</Words>
      <Grid columns={2} minWidth={100}>
        {LANGUAGES.map((each) => (
          <Choice
            key={each}
            label={LANGUAGE_NAMES[each]}
            selected={each === language}
            onPress={() => onChange({ language: each })}
          />
        ))}
      </Grid>
    </Column>
  );
}
