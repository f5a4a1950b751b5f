import Send from 'lucide-react-native/icons/send';
import { ScrollView, TextInput } from 'react-native';
import type { Order } from '@api/endpoints/orders';
import { makeStyles, useTheme } from '@app/theme';
import { Chip, Field, IconButton, Row, useTapGuard } from '@components/ui';
import { sendOrderMessage } from '@features/orders/orderActions';
import { formatCount } from '@utils/text';
import { getQuickReplies } from '../chatText';
import { setDraft, useDraft } from '../draftStore';

const MAX_MESSAGE_LENGTH = 1000;
const MIN_LENGTH_WITH_COUNTER = 900;

interface ComposerProps {
  order: Order;
}

export function Composer({ order }: ComposerProps) {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const draft = useDraft(order.id);
  const { acceptTap } = useTapGuard();
  const body = draft.trim();
  // The server counts code points. `maxLength` would truncate pasted text.
  const length = Array.from(body).length;
  const excessLength = length - MAX_MESSAGE_LENGTH;
  const isTooLong = excessLength > 0;

  function sendQuickReply(reply: string): void {
    if (acceptTap()) {
      sendOrderMessage(order, reply);
    }
  }

  function sendDraft(): void {
    sendOrderMessage(order, body);
    setDraft(order.id, '');
  }

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        style={styles.replies}
        contentContainerStyle={styles.replyContent}
      >
        {getQuickReplies(order).map(reply => (
          <Chip
            key={reply}
            label={reply}
            accessibilityHint="Sends this reply"
            onPress={() => sendQuickReply(reply)}
          />
        ))}
      </ScrollView>
      <Field
        label="Message"
        isLabelHidden
        error={
          isTooLong
            ? `That's ${formatCount(excessLength, 'character')} too long.`
            : null
        }
        counter={
          length >= MIN_LENGTH_WITH_COUNTER
            ? `${length}/${MAX_MESSAGE_LENGTH}`
            : undefined
        }
      >
        <Row gap="sm" style={styles.inputRow}>
          <TextInput
            aria-label="Message"
            placeholder="Message"
            multiline
            value={draft}
            onChangeText={text => setDraft(order.id, text)}
            keyboardAppearance={isDark ? 'dark' : 'light'}
            maxFontSizeMultiplier={1.3}
            placeholderTextColor={colors.textSecondary}
            cursorColor={colors.brandBorder}
            style={[
              styles.input,
              draft === '' && styles.emptyInput,
              isTooLong && styles.invalidInput,
            ]}
          />
          <IconButton
            icon={Send}
            label="Send"
            variant="primary"
            disabled={length === 0 || isTooLong}
            onPress={sendDraft}
            style={styles.send}
          />
        </Row>
      </Field>
    </>
  );
}

const useStyles = makeStyles(
  ({ colors, fonts, sizes, spacing, tones, typography }) => ({
    replies: {
      flexGrow: 0,
      marginHorizontal: -spacing.gutter,
      marginVertical: -3,
    },
    replyContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
    inputRow: { alignItems: 'flex-end' },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: sizes.input,
      maxHeight: 132,
      paddingHorizontal: spacing.lg,
      paddingTop: 14,
      paddingBottom: spacing.md,
      borderRadius: sizes.input / 2,
      borderWidth: 1.5,
      borderColor: colors.border,
      color: colors.text,
      fontFamily: fonts.regular,
      fontSize: typography.bodyLarge.fontSize,
      textAlignVertical: 'top',
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    // A multiline input can keep its grown height after its value is cleared.
    emptyInput: { height: sizes.input, paddingBottom: 0 },
    invalidInput: { borderColor: tones.danger.foreground },
    send: { marginBottom: 2 },
  }),
);
