// Each function returns why a tool cannot act yet, or null if it can.
import { isRollProduct } from '../domain/products/isRollProduct';
import { findProduct } from '../domain/products/productEdits';

export function requireRoom({ plan }) {
  return plan.rooms.length > 0 ? null : 'Draw a room first';
}

export function requireRoomOrStairs(editor) {
  return editor.plan.stairs.length > 0 ? null : requireRoom(editor);
}

export function requireTargetRoom(editor) {
  return editor.targetRoom ? null : (requireRoom(editor) ?? 'Tap a room first');
}

export function requireBoxedProduct(editor) {
  const product = findProduct(editor.plan, editor.targetRoom?.productId);
  return product && !isRollProduct(product)
    ? null
    : (requireTargetRoom(editor) ??
        'Choose tile or planks for this room first');
}
