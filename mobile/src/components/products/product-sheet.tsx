import { describeChoices, MAX_QTY, priceChoices } from '@home-delivery/core';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Divider } from '@/components/ui/divider';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { availableChoices, unmetText } from '@/lib/cart/choosing';
import { limitReached, type NewLine } from '@/lib/cart/edits';
import { allergensText, avoidedIn } from '@/lib/food-labels';
import { haptics } from '@/lib/haptics';
import { useMe } from '@/services/account';
import { useFreshProduct } from '@/services/products';
import { useCart } from '@/stores/cart';
import { ON_HOLD, removeFromCart, useSaveLine } from './cart-actions';
import { NoteField, readNote } from './note-field';
import { changeDraft, closeProduct, type ProductDraft, useProductSheet } from './open-product';
import { OptionGroups } from './option-groups';
import { ProductFacts } from './product-facts';

const NOTE_EXAMPLES = {
  food: 'Sauce on the side',
  grocery: 'The greenest you have',
  alcohol: 'Chilled, if you can',
  medicine: 'Tablets, not capsules',
};

/** The app's one product sheet, which `openProduct` and `openLine` open from any page. */
export function ProductSheet() {
  const { draft, visible } = useProductSheet();
  return draft && <DraftSheet key={draft.product.id} draft={draft} visible={visible} />;
}

function DraftSheet({ draft, visible }: { draft: ProductDraft; visible: boolean }) {
  const { store, line, note, qty } = draft;
  const product = useFreshProduct(draft.product, visible);
  const choiceIds = availableChoices(product.options, draft.choiceIds);
  const gone = (line?.choices ?? []).filter(
    ({ id }) => !availableChoices(product.options, [id]).includes(id),
  );
  const avoided = avoidedIn(product, useMe());

  function remove() {
    closeProduct();
    if (line) removeFromCart([line.id]);
  }

  return (
    <Sheet
      visible={visible}
      title={product.name}
      titleLines={2}
      onClose={() => closeProduct()}
      footer={<SaveButton {...draft} product={product} choiceIds={choiceIds} />}
    >
      {gone.length > 0 && (
        <Notice
          tone="warning"
          title="No longer available"
          message={describeChoices(gone).join('\n')}
        />
      )}
      {avoided.length > 0 && (
        <Notice tone="danger" title={`Contains ${allergensText(avoided)}, which you avoid`} />
      )}
      <ProductFacts product={product} store={store} />
      <OptionGroups
        options={product.options}
        choiceIds={choiceIds}
        onChange={(changed) => changeDraft({ choiceIds: changed })}
      />
      <Divider />
      <NoteField
        label="Note for this item"
        placeholder={NOTE_EXAMPLES[store.category]}
        value={note}
        onChangeText={(typed) => changeDraft({ note: typed })}
      />
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="row">Quantity</Text>
        <Stepper
          name={product.name}
          value={qty}
          min={line ? 0 : 1}
          max={MAX_QTY}
          onChange={(wanted) => (wanted > 0 ? changeDraft({ qty: wanted }) : remove())}
        />
      </View>
    </Sheet>
  );
}

function SaveButton({ line, note: typed, ...draft }: ProductDraft) {
  const { product, choiceIds, qty } = draft;
  const { money } = useFormat();
  const saveLine = useSaveLine();
  const { note, error } = readNote(typed);
  const wanted: NewLine = { ...draft, note };
  // A toast would lie under the sheet, so the button says what stops it.
  const cartsRefusal = useCart((cart) =>
    cart.payment ? ON_HOLD : line ? null : limitReached(cart, wanted),
  );
  const refusal = product.inStock
    ? (cartsRefusal ?? unmetText(product.options, choiceIds) ?? (error && 'Check your note'))
    : 'Out of stock';

  function save() {
    // The button stays on screen while the sheet slides away.
    if (!useProductSheet.getState().visible) return;
    closeProduct({ isSaved: true });
    haptics.success();
    saveLine(wanted, line?.id);
  }

  return (
    <Button
      size="large"
      label={line ? 'Update cart' : qty > 1 ? `Add ${qty} to cart` : 'Add to cart'}
      amount={money(qty * priceChoices(product, choiceIds).priceMinor)}
      disabledReason={refusal}
      onPress={save}
    />
  );
}
