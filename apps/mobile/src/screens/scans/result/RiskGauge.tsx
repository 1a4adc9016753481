import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { AppText } from '../../../components';
import { usePalette } from '../../../constants/theme';
import type { Verdict } from '../verdict';

const WIDTH = 200;
const STROKE = 16;
const RADIUS = (WIDTH - STROKE) / 2;
const LENGTH = Math.PI * RADIUS;
const HALF_RING = `M ${STROKE / 2} ${WIDTH / 2} a ${RADIUS} ${RADIUS} 0 0 1 ${2 * RADIUS} 0`;

export const RiskGauge = ({ verdict: { score, tone } }: { verdict: Verdict }) => {
  const palette = usePalette();
  return (
    <View accessible role="img" aria-label={`Risk score ${score} out of 100`}>
      <Svg width={WIDTH} height={(WIDTH + STROKE) / 2}>
        <G fill="none" strokeWidth={STROKE} strokeLinecap="round">
          <Path d={HALF_RING} stroke={palette.hairline} />
          <Path
            d={HALF_RING}
            stroke={palette[tone === 'amber' ? 'amberFill' : tone]}
            strokeDasharray={[(LENGTH * score) / 100, 2 * LENGTH]}
          />
        </G>
      </Svg>
      <View style={styles.figure}>
        <AppText variant="display" maxFontSizeMultiplier={1.2}>
          {score}
        </AppText>
        <AppText variant="caption" color="faint" maxFontSizeMultiplier={1.4}>
          risk, out of 100
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  figure: { position: 'absolute', left: 0, right: 0, bottom: 0, alignItems: 'center' },
});
