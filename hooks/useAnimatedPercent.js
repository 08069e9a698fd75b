import { useEffect } from "react";
import { useSharedValue, withTiming } from "react-native-reanimated";

const ANIMATION_DURATION_MS = 600;

/** A shared value that animates from 0 to percent. With reduced motion, withTiming sets it at once. */
export const useAnimatedPercent = (percent) => {
  const animatedPercent = useSharedValue(0);
  useEffect(() => {
    animatedPercent.value = withTiming(percent, { duration: ANIMATION_DURATION_MS });
  }, [animatedPercent, percent]);
  return animatedPercent;
};
