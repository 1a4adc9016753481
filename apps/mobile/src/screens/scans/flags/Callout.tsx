import { AppText, Column, Icon, Row, type IconName } from '../../../components';
import { RADIUS, SPACE, tintOf, usePalette, type Tone } from '../../../constants/theme';

type CalloutProps = { icon: IconName; tone: Tone; title: string; text: string; source?: string };

export const Callout = ({ icon, tone, title, text, source }: CalloutProps) => {
  const palette = usePalette();
  return (
    <Column
      gap="xs"
      style={{
        padding: SPACE.md,
        borderRadius: RADIUS.tile,
        backgroundColor: palette[tintOf(tone)],
      }}
    >
      <Row gap="sm">
        <Icon name={icon} size={16} color={tone} />
        <AppText variant="label" color={tone} style={{ flex: 1 }}>
          {title}
        </AppText>
      </Row>
      <AppText>{text}</AppText>
      {source ? (
        <AppText variant="caption" color={tone} selectable>
          {source}
        </AppText>
      ) : null}
    </Column>
  );
};
