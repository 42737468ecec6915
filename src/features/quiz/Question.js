import { AppText } from '../../components';
import { useLayout } from '../../theme';

// In the title size, a longer question pushes the options off a phone's screen.
const MAX_LARGE_TEXT_LENGTH = 90;

export default function Question({ text }) {
  const isShort = useLayout().breakpoint === 'compactHeight';
  const isLarge = !isShort && text.length <= MAX_LARGE_TEXT_LENGTH;
  return <AppText variant={isLarge ? 'title' : 'heading'}>{text}</AppText>;
}
