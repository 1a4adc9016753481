import { TYPE, usePalette, useScheme } from '@evenhand/mobile/src/constants/theme';
import type { DateTimeInputProps } from '@evenhand/mobile/src/services/services';

// The field draws its own icon, so the browser's picker button lies unseen on top of it.
const PICKER_OVER_ICON = `input::-webkit-calendar-picker-indicator {
  position: absolute; inset: 0; width: 44px; height: auto; margin: 0; padding: 0;
  background: none; cursor: pointer;
}`;

export const BrowserDateTimeInput = ({ mode, label, value, onChange }: DateTimeInputProps) => {
  const palette = usePalette();
  const colorScheme = useScheme();
  return (
    <>
      <style href="date-picker" precedence="default">
        {PICKER_OVER_ICON}
      </style>
      <input
        type={mode}
        aria-label={label}
        max={mode === 'date' ? '9999-12-31' : undefined}
        value={value ?? ''}
        onChange={(event) => onChange(event.target.value || null)}
        style={{
          flex: 1,
          alignSelf: 'stretch',
          minWidth: 0,
          padding: 0,
          border: 0,
          outline: 0,
          background: 'none',
          font: `${TYPE.body.fontSize}px -apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif`,
          color: value ? palette.ink : palette.faint,
          colorScheme,
        }}
      />
    </>
  );
};
