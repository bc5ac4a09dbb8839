import { logActivity } from '@/core/activity/log-activity';
import { hasErrorCode } from '@/core/api/api-error';
import type { Session } from '@/core/session/session';
import { pushDirtyRecords } from '@/core/sync/push-records';

const FINAL_PUSH_TIMEOUT_MS = 10_000;

/** The caller has verified the owner PIN. */
export async function revokeOtherDevice(
  { api, context }: Session,
  deviceId: string,
  deviceName: string,
): Promise<void> {
  try {
    await api.revokeDevice(deviceId);
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) throw error;
  }
  logActivity(context, { kind: 'deviceSignOut', deviceName });
}

/**
 * The caller has verified the owner PIN, and ends the session afterwards. Signing out must also work offline, so
 * a failed push or revocation is ignored: the records stay dirty in the file until the next sign-in.
 */
export async function revokeThisDevice(session: Session): Promise<void> {
  const { api, context } = session;
  logActivity(context, { kind: 'deviceSignOut', deviceName: context.services.deviceName });

  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), FINAL_PUSH_TIMEOUT_MS);
  await pushDirtyRecords({ ...session, signal: controller.signal })
    .then(() => api.revokeDevice(context.identity.deviceId))
    .catch(() => {});
  clearTimeout(timer);
}
