import { Countdown } from '../deadlines/Countdown';
import { usePack } from './PackProvider';

/** The time left for the next step. Draws nothing if no date presses on it. */
export const PackCountdown = () => {
  const { nextStep, timeline } = usePack().pack;
  const nearness = nextStep?.nearness;
  const event = timeline.find((one) => one.nearness === nearness);
  return nearness && event ? <Countdown {...event} nearness={nearness} /> : null;
};
