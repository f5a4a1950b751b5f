import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TextInput } from 'react-native';
import type { PrivateScreenProps } from '@app/navigation/routes';
import { spacing } from '@app/theme';
import {
  DiscardChangesSheet,
  useForm,
  useLeaveGuard,
  useScrollToError,
} from '@components/forms';
import {
  AppBar,
  Button,
  ChipGroup,
  createOptions,
  Row,
  ScrollScreen,
  showSuccessToast,
  TextField,
} from '@components/ui';
import { AllergenField } from '../components/AllergenField';
import { DeleteDishButton } from '../components/DeleteDishButton';
import { DishPhotoField } from '../components/DishPhotoField';
import {
  createDishValues,
  dishSchema,
  MAX_DESCRIPTION_LENGTH,
} from '../dishForm';
import { useSaveDish } from '../hooks/useSaveDish';
import { CATEGORY_LABELS, DIETARY_TAG_LABELS } from '../labels';

const CATEGORY_OPTIONS = createOptions(CATEGORY_LABELS);
const DIETARY_TAG_OPTIONS = createOptions(DIETARY_TAG_LABELS);

export function DishFormScreen({
  navigation,
  route,
}: PrivateScreenProps<'DishForm'>) {
  const { dish, name, isForListing } = route.params;
  const priceRef = useRef<TextInput>(null);
  const saveDish = useSaveDish(dish);

  const form = useForm({
    initialValues: createDishValues(dish, name),
    schema: dishSchema,
    serverFieldNames: { too_large: 'photo' },
    onSubmit: async submission => {
      const savedDish = await saveDish(submission);
      if (isForListing && navigation.isFocused()) {
        guard.allowLeave();
        navigation.popTo('NewListing', { dishId: savedDish.id });
      } else {
        showSuccessToast('Dish saved', savedDish.name);
        guard.closeScreen();
      }
    },
  });
  const guard = useLeaveGuard(form.dirty);
  const { scrollRef, trackFields } = useScrollToError(form);
  const { values, setFieldValue } = form;

  return (
    <ScrollScreen
      header={
        <AppBar
          title={dish ? 'Edit dish' : 'Add a dish'}
          trailing={
            dish && (
              <DeleteDishButton dish={dish} onDeleted={guard.closeScreen} />
            )
          }
        />
      }
      footer={
        <Button
          label="Save dish"
          loading={form.isSubmitting}
          onPress={form.submit}
        />
      }
      scrollRef={scrollRef}
      contentStyle={styles.content}
    >
      <View
        onLayout={trackFields('photo', 'name', 'menuPricePence')}
        style={styles.content}
      >
        <DishPhotoField
          category={values.category}
          value={values.photo}
          error={form.getError('photo')}
          onChange={photo => setFieldValue('photo', photo)}
        />
        <Row stackWhenCompact style={styles.inputs}>
          <TextField
            label="Name"
            autoCapitalize="sentences"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => priceRef.current?.focus()}
            style={styles.name}
            {...form.getInputProps('name')}
          />
          <TextField
            ref={priceRef}
            label="Menu price"
            prefix="£"
            inputMode="decimal"
            returnKeyType="done"
            style={styles.price}
            {...form.getInputProps('menuPricePence')}
          />
        </Row>
      </View>
      <ChipGroup
        label="Category"
        options={CATEGORY_OPTIONS}
        value={values.category}
        onChange={category => setFieldValue('category', category)}
      />
      <View
        onLayout={trackFields('dietaryTags', 'allergens')}
        style={styles.section}
      >
        <ChipGroup
          label="Suitable for"
          multiple
          options={DIETARY_TAG_OPTIONS}
          value={values.dietaryTags}
          error={form.getError('dietaryTags')}
          onChange={tags => setFieldValue('dietaryTags', tags)}
        />
        <AllergenField
          value={values.allergens}
          error={form.getError('allergens')}
          onChange={allergens => {
            // A new array clears the server's error about a contradiction.
            const dietaryTags = [...values.dietaryTags];
            form.setValues({ ...values, allergens, dietaryTags });
          }}
        />
      </View>
      <View
        onLayout={trackFields('defaultDescription', 'co2PerPortionKg')}
        style={styles.content}
      >
        <TextField
          label="Description (optional)"
          hint="Each new listing starts with this."
          multiline
          characterLimit={MAX_DESCRIPTION_LENGTH}
          {...form.getInputProps('defaultDescription')}
        />
        <TextField
          label="CO₂e per portion in kg (optional)"
          hint="Leave it blank and we'll use an estimate for the category."
          inputMode="decimal"
          returnKeyType="done"
          {...form.getInputProps('co2PerPortionKg')}
        />
      </View>
      <DiscardChangesSheet guard={guard} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  section: { gap: spacing.md },
  inputs: { alignItems: 'stretch' },
  name: { flex: 5 },
  price: { flex: 3 },
});
