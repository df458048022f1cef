import { saveDraft } from '@fuel-station/core/phone/sales.js';
import { isOpen } from '@fuel-station/core/records/sheet.js';
import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { useAction, useStored, useUser, useWorkplace } from '..';
import { saleFormCleared, saleFormKey } from '../../store/saleForms';

/**
 * A sale that was being typed when its shift was closed. Its litres are within that shift's
 * closing, so saving it in the next shift would sell them twice.
 */
export function useInterruptedSale() {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const user = useUser();
  const { branchId } = useWorkplace();
  const typed = useSelector((state) => state.saleForms);

  function isInterrupted({ key, form, shift }) {
    const isOwn = shift?.branchId === branchId && key === saleFormKey(user, shift.pointId);
    return isOwn && !isOpen(shift) && form.meterId && form.value;
  }
  const sale = useStored((store) =>
    Object.entries(typed)
      .map(([key, { form, shiftId }]) => ({ key, form, shift: store.get('shifts', shiftId) }))
      .find(isInterrupted),
  );

  const clear = () => dispatch(saleFormCleared(sale.key));
  const finishing = useAction(async (phone) => {
    const { id: draftId, shiftId } = await saveDraft(phone, sale.shift.id, sale.form);
    navigation.push('NewSale', { shiftId, draftId });
    clear();
  });

  return sale && { form: sale.form, shift: sale.shift, clear, finishing };
}
