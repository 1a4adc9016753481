import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DISCLAIMER } from '../constants/disclaimer';
import { RADIUS, SPACE, tintOf, TOUCH_TARGET, usePalette, type Tone } from '../constants/theme';
import { describeError } from '../utils/errors';
import { useIsOnline } from '../utils/useIsOnline';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { useSpokenAlert } from './useSpokenAlert';

const TONE_ICONS: Partial<Record<Tone, IconName>> = {
  green: 'checkmark-circle',
  amber: 'warning',
  red: 'alert-circle',
};

type NoticeProps = {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: { label: string; onPress: () => unknown };
  children?: ReactNode;
};

export const Notice = ({ tone = 'brand', icon, title, message, action, children }: NoticeProps) => {
  const palette = usePalette();
  useSpokenAlert(tone === 'red' ? (title ?? message) : undefined);
  return (
    <View
      {...(tone === 'red' ? { role: 'alert' } : { 'aria-live': 'polite' })}
      style={[styles.notice, { backgroundColor: palette[tintOf(tone)] }]}
    >
      <Icon name={icon ?? TONE_ICONS[tone] ?? 'information-circle'} size={18} color={tone} />
      <View style={styles.text}>
        {title ? (
          <AppText variant="label" color={tone}>
            {title}
          </AppText>
        ) : null}
        {message ? (
          <AppText variant="caption" color={tone}>
            {message}
          </AppText>
        ) : null}
        {children}
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <AppText
              variant="label"
              color={tone}
              style={[styles.pill, { borderColor: palette[tone] }]}
            >
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
};

/** Draws nothing while there is no error. */
export const ErrorNotice = ({ error, onRetry }: { error: unknown; onRetry?: () => unknown }) =>
  error ? (
    <Notice
      tone="red"
      message={describeError(error)}
      action={onRetry && { label: 'Retry', onPress: onRetry }}
    />
  ) : null;

/** Draws nothing while the phone is online. */
export const OfflineNotice = ({ message }: { message?: string }) =>
  useIsOnline() ? null : (
    <Notice tone="amber" icon="cloud-offline" title="Needs connection" message={message} />
  );

export const DisclaimerNotice = () => (
  <Notice tone="neutral" icon="shield-checkmark-outline" message={DISCLAIMER} />
);

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACE.sm, padding: SPACE.md, borderRadius: RADIUS.control },
  text: { flex: 1, gap: 2, justifyContent: 'center' },
  action: {
    alignSelf: 'flex-start',
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    marginBottom: -SPACE.xs,
  },
  pill: {
    paddingVertical: 6,
    paddingHorizontal: SPACE.lg,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
});
