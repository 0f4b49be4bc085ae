import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { usePalette } from '../../theme/palette';
import { AppText } from '../../ui/AppText';

const SIZE = 104;
const STROKE = 10;
const CENTER = SIZE / 2;
const RADIUS = CENTER - STROKE / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE, fill: 'none' };

const Arc = Animated.createAnimatedComponent(Circle);

export function ProgressRing({ percent }: { percent: number }) {
  const palette = usePalette();
  const drawn = useSharedValue(0);
  useEffect(() => drawn.set(withTiming(percent, { duration: 600 })), [drawn, percent]);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - drawn.get() / 100),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Study progress"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="items-center justify-center"
      style={{ width: SIZE, height: SIZE }}
    >
      <View className="absolute" style={{ transform: [{ rotate: '-90deg' }] }}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING} stroke={palette.line} />
          <Arc
            {...RING}
            stroke={percent === 100 ? palette.success : palette.accentFill}
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      <AppText kind="heading" maxFontSizeMultiplier={1.2}>
        {percent}%
      </AppText>
    </View>
  );
}
