import { errorCodes } from '@react-native-documents/picker';
import { hasErrorCode } from './fileErrors';

/** The picker library rejects when the user closes its dialog. */
export function ignoreCancellation(error: unknown): undefined {
  if (!hasErrorCode(error, errorCodes.OPERATION_CANCELED)) {
    throw error;
  }
}
