import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Column, IconButton, Screen } from '../../components';
import { SPACE } from '../../constants/theme';

type SignInLayoutProps = { backLabel?: string; onBack: () => unknown; children: ReactNode };

export const SignInLayout = ({ backLabel = 'Back', onBack, children }: SignInLayoutProps) => {
  const { top } = useSafeAreaInsets();
  return (
    <Screen
      header={
        <View
          style={{
            paddingTop: top + SPACE.md,
            paddingBottom: SPACE.sm,
            paddingHorizontal: SPACE.gutter,
          }}
        >
          <IconButton icon="arrow-back" label={backLabel} size={44} onPress={onBack} />
        </View>
      }
    >
      {children}
    </Screen>
  );
};

export const SignInTitle = ({ title, subtitle }: { title: string; subtitle: string }) => (
  <Column gap="sm" style={{ marginVertical: SPACE.md }}>
    <AppText role="heading" variant="display">
      {title}
    </AppText>
    <AppText variant="lead" color="soft">
      {subtitle}
    </AppText>
  </Column>
);
