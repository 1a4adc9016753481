import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { makeStyles, RADIUS, SPACE } from '../constants/theme';
import { AppText } from './AppText';
import { Badge } from './Badge';
import { Field, FieldWell, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Sheet } from './Sheet';
import { TextWell } from './TextWell';
import { Touchable } from './Touchable';

const MOST_WITHOUT_SEARCH = 10;

type Option<Value> = { value: Value; label: string; caption?: string; badge?: string };

export type PickListProps<Value> = FieldProps & {
  options: readonly Option<Value>[];
  value: string | null | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
  icon?: IconName;
};

export const PickList = <Value extends string>({
  options,
  value,
  onChange,
  placeholder = 'Choose',
  icon,
  ...field
}: PickListProps<Value>) => {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const [search, setSearch] = useState('');
  const chosen = options.find((option) => option.value === value);
  const shown = chosen?.label ?? placeholder;
  const sought = search.trim().toLowerCase();
  const matches = options.filter(
    (option) =>
      option.label.toLowerCase().includes(sought) || option.value.toLowerCase() === sought,
  );
  const isLong = options.length > MOST_WITHOUT_SEARCH;

  const open = () => {
    Keyboard.dismiss();
    setSearch('');
    setIsOpen(true);
  };

  const choose = (option: Option<Value>) => {
    setIsOpen(false);
    onChange(option.value);
  };

  return (
    <Field {...field}>
      <Touchable aria-label={`${field.label}, ${shown}`} onPress={open}>
        <FieldWell icon={icon} invalid={Boolean(field.error)}>
          <AppText color={chosen ? 'ink' : 'faint'} style={styles.shown}>
            {shown}
          </AppText>
          <Icon name="chevron-down" size={18} color="faint" />
        </FieldWell>
      </Touchable>
      <Sheet
        visible={isOpen}
        title={field.label}
        onClose={() => setIsOpen(false)}
        tall={isLong}
        header={
          isLong && (
            <TextWell
              label="Search"
              placeholder="Search"
              icon="search-outline"
              autoCorrect={false}
              value={search}
              onChange={setSearch}
            />
          )
        }
      >
        <View role="radiogroup" aria-label={field.label}>
          {matches.map((option) => (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={option === chosen}
              onPress={() => choose(option)}
              style={[styles.option, option === chosen && styles.chosen]}
            >
              <Column gap="xs" fill>
                <Row gap="xs" justify="space-between" wrap>
                  <AppText variant="rowTitle" style={styles.label}>
                    {option.label}
                  </AppText>
                  {option.badge ? <Badge label={option.badge} tone="green" /> : null}
                </Row>
                {option.caption ? (
                  <AppText variant="caption" color="faint">
                    {option.caption}
                  </AppText>
                ) : null}
              </Column>
              {option === chosen ? (
                <Icon name="checkmark-circle" />
              ) : (
                <Icon name="ellipse-outline" color="outline" />
              )}
            </Touchable>
          ))}
        </View>
        {matches.length === 0 && (
          <AppText color="soft" align="center">
            Nothing matches. Check the spelling.
          </AppText>
        )}
      </Sheet>
    </Field>
  );
};

const useStyles = makeStyles((palette) => ({
  shown: { flex: 1, paddingVertical: SPACE.md },
  option: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.md,
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1 },
  chosen: { backgroundColor: palette.brandTint },
}));
