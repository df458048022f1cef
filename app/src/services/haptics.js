import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';
import noop from 'lodash/noop';

// A phone that cannot vibrate is no reason to interrupt a sale.
export const tick = () => selectionAsync().catch(noop);

export const succeeded = () => notificationAsync(NotificationFeedbackType.Success).catch(noop);

export const failed = () => notificationAsync(NotificationFeedbackType.Error).catch(noop);
