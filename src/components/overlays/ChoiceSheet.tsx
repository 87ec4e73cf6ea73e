import {View} from 'react-native';
import type {ChoiceProps, ChoiceValue} from '../controls/Choice';
import {Icon} from '../display/Icon';
import {ListRow} from '../lists/ListRow';
import {BottomSheet} from './BottomSheet';
import type {OverlayProps} from './SlidingModal';

/** A list of radio rows titled `label`. Choosing one closes the sheet. */
export function ChoiceSheet<Value extends ChoiceValue>({
  label,
  choices,
  value,
  onChange,
  ...overlayProps
}: ChoiceProps<Value> & OverlayProps) {
  return (
    <BottomSheet title={label} layout="flush" {...overlayProps}>
      <View role="radiogroup" aria-label={label}>
        {choices.map(choice => {
          const isSelected = choice.value === value;
          return (
            <ListRow
              key={String(choice.value)}
              role="radio"
              aria-checked={isSelected}
              title={choice.label}
              titleColor={isSelected ? 'accent' : 'text'}
              subtitle={choice.description}
              leading={choice.icon && <Icon name={choice.icon} />}
              trailing={
                isSelected ? (
                  <Icon name="radiobox-marked" color="accent" />
                ) : (
                  <Icon name="radiobox-blank" />
                )
              }
              onPress={() => {
                overlayProps.onClose();
                onChange(choice.value);
              }}
            />
          );
        })}
      </View>
    </BottomSheet>
  );
}
