import Joi from 'joi';
import Pencil from 'lucide-react-native/icons/pencil';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { TextInput } from 'react-native';
import { sizes, spacing, useTheme } from '@app/theme';
import { useForm } from '@components/forms';
import { Button, PressableScale, Sheet, Text, TextField } from '@components/ui';
import {
  descriptionSchema,
  MAX_DESCRIPTION_LENGTH,
} from '@features/dishes/dishForm';
import { useSheet } from '../hooks/useSheet';
import type { DraftFieldsProps } from './draftFieldsProps';

const schema = Joi.object<{ description: string }>({
  description: descriptionSchema,
});

interface DescriptionSheetProps extends DraftFieldsProps {
  isVisible: boolean;
  onClose(): void;
}

function DescriptionSheet({
  draft,
  isVisible,
  onChange,
  onClose,
}: DescriptionSheetProps) {
  const inputRef = useRef<TextInput>(null);
  const form = useForm({
    initialValues: { description: draft.description },
    schema,
    onSubmit: async edits => {
      if (edits.description !== draft.description) {
        onChange(edits);
      }
      onClose();
    },
  });

  return (
    <Sheet
      isVisible={isVisible}
      title="Tell customers about it"
      subtitle={draft.dish.name}
      footer={<Button label="Done" onPress={form.submit} />}
      onShown={() => inputRef.current?.focus()}
      // Dismissing the sheet keeps the text.
      onClose={form.submit}
    >
      <TextField
        ref={inputRef}
        label="Description"
        multiline
        characterLimit={MAX_DESCRIPTION_LENGTH}
        {...form.getInputProps('description')}
      />
    </Sheet>
  );
}

export function DescriptionField({ draft, onChange }: DraftFieldsProps) {
  const { colors } = useTheme();
  const sheet = useSheet<true>();
  const { description } = draft;

  return (
    <>
      <PressableScale
        aria-label={
          description ? `Edit description, ${description}` : 'Add a description'
        }
        style={styles.row}
        onPress={() => sheet.open(true)}
      >
        <Text tone="secondary" numberOfLines={2} style={styles.text}>
          {description || 'Add a description'}
        </Text>
        <Pencil size={18} color={colors.textSecondary} />
      </PressableScale>
      {sheet.subject && (
        <DescriptionSheet
          key={sheet.key}
          draft={draft}
          isVisible={sheet.isVisible}
          onChange={onChange}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  text: { flex: 1 },
});
