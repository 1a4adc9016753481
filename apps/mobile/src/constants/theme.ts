import { Appearance, StyleSheet } from 'react-native';
import { create } from 'zustand';
import { useAppearanceStore } from '../stores/appearanceStore';
import { PALETTES, type Palette } from './palettes';

export * from './palettes';
export * from './scales';

// One listener for the whole app. With one in each component, some can miss a change.
const useSystem = create(() => ({ colorScheme: Appearance.getColorScheme() }));
Appearance.addChangeListener((system) => useSystem.setState(system));

export const useScheme = (): keyof typeof PALETTES => {
  const system = useSystem(({ colorScheme }) => (colorScheme === 'dark' ? 'dark' : 'light'));
  const appearance = useAppearanceStore((store) => store.appearance);
  return appearance === 'system' ? system : appearance;
};

export const usePalette = (): Palette => PALETTES[useScheme()];

/** Builds a style sheet for each palette, and returns the hook that picks the current one. */
export const makeStyles = <Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
) => {
  const sheets = {
    light: StyleSheet.create(build(PALETTES.light)),
    dark: StyleSheet.create(build(PALETTES.dark)),
  };
  const useStyles = (): Styles => sheets[useScheme()];
  return useStyles;
};
