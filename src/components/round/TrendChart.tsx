// The totals of the last 18-hole rounds as a line, with as many of them written out as there is room for.
import { useWording } from '@/i18n/useWording';
import { palette } from '@/theme/palette';
import { useFontMetrics } from '@/theme/type';
import type { Round } from '@domain/records/round';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';
import { Words } from '../controls/Words';
import { Card } from '../layout/Card';
import { Heading } from '../layout/Heading';
import { Row } from '../layout/Row';
import { plotTrend } from './plotTrend';

const LINE_HEIGHT = 96;

/** Shows nothing for fewer than two rounds. */
export function TrendChart({ rounds }: { rounds: Round[] }) {
  const { t, say } = useWording();
  const [width, setWidth] = useState(0);
  const { fontSize, lineHeight } = useFontMetrics('body');
  const [first, last] = [rounds[0], rounds.at(-1)];
  if (!first || !last || first === last) return null;

  const totals = rounds.map(({ total }) => total);
  const margin = lineHeight + 12;
  const height = LINE_HEIGHT + 2 * margin;
  const labelWidth = Math.ceil(String(Math.max(...totals)).length * fontSize * 0.7);
  const points = plotTrend(totals, { width, top: margin, bottom: height - margin, labelWidth });
  const line = points.map(({ x, y }) => `${x},${y}`).join(' ');
  const direction = last.total === first.total ? 'Level' : last.total < first.total ? 'Better' : 'Worse';
  const verdict = t(`round.trend${direction}`, { first: first.total, last: last.total });

  return (
    <Card>
      <Row spread>
        <Heading>{t('round.trend')}</Heading>
        <Words soft>{t('round.lowerIsBetter')}</Words>
      </Row>
      <View
        role="img"
        accessible
        aria-label={t('round.trendSpoken', { count: totals.length, totals: totals.join(', '), verdict })}
        style={{ height }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <>
            <Svg aria-hidden width={width} height={height} style={styles.placed}>
              <Polygon
                points={`0,${height} 0,${points[0]?.y} ${line} ${width},${points.at(-1)?.y} ${width},${height}`}
                fill={palette.greenPale}
              />
              <Line
                x1={0}
                x2={width}
                y1={height - 1}
                y2={height - 1}
                stroke={palette.divider}
                strokeWidth={2}
              />
              <Polyline
                points={line}
                fill="none"
                stroke={palette.hillNear}
                strokeWidth={4}
                strokeLinejoin="round"
              />
              {points.map(({ x, y, lowest }) => (
                <Circle
                  key={x}
                  cx={x}
                  cy={y}
                  r={lowest ? 8 : 5}
                  fill={lowest ? palette.gold : palette.white}
                  stroke={palette.green}
                  strokeWidth={3}
                />
              ))}
            </Svg>
            {points.map(
              ({ x, y, total, label }) =>
                label && (
                  <Words
                    key={x}
                    bold
                    centered
                    style={[
                      styles.placed,
                      {
                        width: labelWidth,
                        left: x - labelWidth / 2,
                        top: label === 'above' ? y - margin + 2 : y + 10,
                      },
                    ]}
                  >
                    {total}
                  </Words>
                ),
            )}
          </>
        )}
      </View>
      <Row spread>
        <Words soft>{say.date(first.playedAt)}</Words>
        <Words soft>{say.date(last.playedAt)}</Words>
      </Row>
      <Words bold color={palette.green}>
        {verdict}
      </Words>
    </Card>
  );
}

const styles = StyleSheet.create({ placed: { position: 'absolute' } });
