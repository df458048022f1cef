import { fixInvoice, formOf } from '@fuel-station/core/phone/corrections.js';
import {
  creditWarning,
  reviewSaleOn,
  saveDraft,
  saveSale,
} from '@fuel-station/core/phone/sales.js';
import { may } from '@fuel-station/core/roles.js';
import { takesAnyCurrency } from '@fuel-station/core/sales/payments.js';
import { useNavigation } from '@react-navigation/native';
import isEmpty from 'lodash/isEmpty';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useAction, useDialog, useLocale, useMaster, usePhone, useSettings } from '..';
import { succeeded } from '../../services/haptics';
import { saleFormChanged, saleFormCleared, saleFormKey } from '../../store/saleForms';
import { usePrinting } from '../usePrinting';

/** Makes a payment line for a method. Its amount fills itself until one is typed. */
function useLineFor(shift) {
  const master = useMaster();
  const { defaultMethodId, defaultCurrencyId } = useSettings();
  const methods = master.list('paymentMethods');
  const usual = defaultMethodId ?? (methods.find(({ kind }) => kind === 'cash') ?? methods[0]).id;
  const baseId = master.baseCurrencyOf(shift.branchId).id;
  return (methodId = usual, currencyId = defaultCurrencyId ?? baseId) => ({
    methodId,
    currencyId: takesAnyCurrency(master.need('paymentMethods', methodId).kind)
      ? currencyId
      : baseId,
  });
}

function useTypedSale(sheet, params, lineFor) {
  const { draftId, fixInvoiceId, meterId, employeeId, readingId } = params;
  const { user, newId } = usePhone();
  const master = useMaster();
  const dispatch = useDispatch();
  const key = saleFormKey(user, sheet.shift.pointId, params);
  const typed = useSelector((state) => state.saleForms[key]?.form);

  function startingForm() {
    const earlier = sheet.invoices.find(({ id }) => id === (draftId ?? fixInvoiceId));
    if (earlier) return earlier.form ?? formOf(earlier, { sheet, master });
    const seller = may(user, 'supervise') ? employeeId : user.employeeId;
    return { meterId, readingId, employeeId: seller, enteredAs: 'amount', payments: [lineFor()] };
  }

  const form = typed ?? startingForm();
  return {
    form,
    isTyped: Boolean(typed),
    change: (changes) =>
      dispatch(
        saleFormChanged({
          key,
          shiftId: sheet.shift.id,
          form: { ...form, id: form.id ?? newId(), ...changes },
        }),
      ),
    clear: () => dispatch(saleFormCleared(key)),
  };
}

export function useSaleForm(sheet, params) {
  const { shift } = sheet;
  const phone = usePhone();
  const navigation = useNavigation();
  const { t, moneyIn } = useLocale();
  const { confirm } = useDialog();
  const { autoPrint } = usePrinting();
  const lineFor = useLineFor(shift);
  const { form, isTyped, change, clear } = useTypedSale(sheet, params, lineFor);
  const [lastReceipt, setLastReceipt] = useState();
  const { isErrand } = params;

  const review = reviewSaleOn(phone, sheet, form);
  const overLimit =
    review.payments && creditWarning(phone.store, { ...shift, ...form, payments: review.payments });
  const limitWarning =
    overLimit &&
    t('sale.overLimit', {
      balance: moneyIn(overLimit.balance),
      limit: moneyIn(overLimit.creditLimit),
    });

  const saving = useAction(async () => {
    const question = { title: t('sale.creditLimit'), confirmLabel: t('sale.sellAnyway') };
    const asks = limitWarning && isEmpty(review.problems);
    if (asks && !(await confirm({ ...question, message: limitWarning }))) return;
    const invoice = await (params.fixInvoiceId ? fixInvoice : saveSale)(phone, shift.id, form);
    succeeded();
    Keyboard.dismiss();
    const receipt = { shiftId: shift.id, invoiceId: invoice.id, isNew: !isErrand };
    navigation[isErrand ? 'replace' : 'navigate']('Receipt', receipt);
    setLastReceipt(receipt);
    clear();
    autoPrint(sheet, invoice);
  });

  function startAfresh() {
    Object.keys(saving.problems).forEach(saving.clearProblem);
    clear();
  }

  const drafting = useAction(async () => {
    await saveDraft(phone, shift.id, form);
    succeeded();
    if (isErrand) navigation.goBack();
    startAfresh();
  });

  async function discard() {
    const question = { title: t('sale.clear'), confirmLabel: t('common.discard'), tone: 'bad' };
    if (await confirm(question)) startAfresh();
  }

  return {
    form,
    isTyped,
    change,
    discard,
    lineFor,
    review,
    limitWarning,
    // Problems show from the first refused Save, and then follow the typing.
    problems: isEmpty(saving.problems) ? {} : review.problems,
    saving,
    drafting,
    showLastReceipt: lastReceipt && (() => navigation.navigate('Receipt', lastReceipt)),
  };
}
