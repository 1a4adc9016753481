import { useState } from 'react';
import { Column, MenuRow, OptionCard, Sheet } from '../../components';
import { useAppearanceStore } from '../../stores/appearanceStore';

const CHOICES = [
  { appearance: 'system', title: 'Same as the phone', icon: 'phone-portrait-outline' },
  { appearance: 'light', title: 'Light', icon: 'sunny-outline' },
  { appearance: 'dark', title: 'Dark', icon: 'moon-outline' },
] as const;

export const AppearanceRow = () => {
  const current = useAppearanceStore((store) => store.appearance);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <MenuRow
        icon="contrast-outline"
        label="Appearance"
        caption={CHOICES.find(({ appearance }) => appearance === current)?.title}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title="Appearance" onClose={() => setIsOpen(false)}>
        <Column role="radiogroup" aria-label="Appearance">
          {CHOICES.map(({ appearance, ...card }) => (
            <OptionCard
              key={appearance}
              selected={appearance === current}
              onPress={() => useAppearanceStore.setState({ appearance })}
              {...card}
            />
          ))}
        </Column>
      </Sheet>
    </>
  );
};
