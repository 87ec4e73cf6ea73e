import {View} from 'react-native';
import {Text, useInputFrameStyle} from '../../components';
import {BareInput} from '../../components/controls/BareInput';
import {normalizeNumericText} from '../../domain/text';
import {makeStyles} from '../../theme';

export const OTP_CODE_LENGTH = 6;

function DigitBox({
  digit,
  ...frameState
}: {
  digit: string | undefined;
  isFocused: boolean;
  hasError: boolean;
}) {
  const styles = useStyles();
  const frameStyle = useInputFrameStyle(frameState);
  return (
    <View style={[frameStyle, styles.box]}>
      <Text variant="headline" maxFontSizeMultiplier={1.3}>
        {digit}
      </Text>
    </View>
  );
}

/** Takes the code out of a pasted SMS, and otherwise keeps the digits typed so far. */
function extractDigits(text: string): string {
  const normalizedText = normalizeNumericText(text);
  return (
    normalizedText.match(/\b\d{6}\b/)?.[0] ??
    normalizedText.replace(/\D/g, '').slice(0, OTP_CODE_LENGTH)
  );
}

interface OtpCodeInputProps {
  label: string;
  value: string;
  hasError: boolean;
  onChange(digits: string): void;
}

/** Draws six boxes under one transparent input, so that paste and SMS autofill work. */
export function OtpCodeInput({
  label,
  value,
  hasError,
  onChange,
}: OtpCodeInputProps) {
  const styles = useStyles();
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({length: OTP_CODE_LENGTH}, (_, index) => (
          <DigitBox
            key={index}
            digit={value[index]}
            isFocused={index === value.length}
            hasError={hasError}
          />
        ))}
      </View>
      <BareInput
        aria-label={label}
        value={value}
        onChangeText={text => onChange(extractDigits(text))}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={styles.input}
      />
    </View>
  );
}

const useStyles = makeStyles(({spacing}) => ({
  boxes: {flexDirection: 'row', gap: spacing.sm},
  box: {flex: 1, justifyContent: 'center', height: 56, paddingHorizontal: 0},
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.02,
    color: 'transparent',
  },
}));
