import { isDraft, isOpen } from '@fuel-station/core/records/sheet.js';
import { useNavigation } from '@react-navigation/native';
import { Notice } from '../../components';
import { useLocale } from '../../hooks';

export function DraftsNotice({ sheet }) {
  const navigation = useNavigation();
  const { t, reason } = useLocale();
  const count = sheet.invoices.filter(isDraft).length;
  return (
    count > 0 && (
      <Notice
        message={
          isOpen(sheet.shift)
            ? reason({ code: 'draftsOpen', params: { count } })
            : t('shift.draftsLeft', { count })
        }
        actionLabel={t('shift.showDrafts')}
        onAction={() => navigation.navigate('Drafts', { shiftId: sheet.shift.id })}
      />
    )
  );
}
