import type { ApiErrorCode } from '@eavelight/api';

const SERVER_FAILURE = 'Eavelight is having trouble right now. Try again in a moment.';

export const errorStrings = {
  address_conflict: 'Another phone added something at the same time. Add this again.',
  already_member: 'You already belong to this network.',
  ambiguous_name: 'More than one group or scene has that name.',
  command_expired: 'Your gateway didn’t answer in time.',
  conflict: 'Someone else changed this at the same time.',
  effect_conflict: 'Someone else saved a newer version of this effect.',
  gateway_offline: 'Your gateway is offline.',
  gateway_out_of_range: 'Your gateway can’t reach your lights.',
  internal_error: SERVER_FAILURE,
  invalid_code: 'That code is wrong or has expired. Check it, or ask for a new one.',
  invalid_photo: 'That file isn’t a photo we can use.',
  invalid_request: 'Some of the details aren’t valid.',
  cursor_expired: 'This network has to be downloaded again.',
  invite_expired: 'That invite has expired. Ask for a new one.',
  invite_unknown: 'We don’t know that invite code. Check it and try again.',
  invite_used: 'That invite has already been used. Ask for a new one.',
  key_unavailable: 'This phone no longer has the key that this change needs.',
  last_owner: 'A network needs an owner. Make someone else an owner first.',
  limit_exceeded: 'This network has reached its limit for these.',
  no_controller_address: 'Your lights have no room for another phone over Bluetooth.',
  no_gateway: 'This network has no gateway.',
  not_allowed: 'You’re not allowed to do that in this network.',
  not_found: 'It no longer exists, or you no longer have access to it.',
  payload_too_large: 'That’s too large to upload.',
  phrase_not_understood: 'That phrase wasn’t understood.',
  rate_limited: 'Too many tries. Wait a few minutes, then try again.',
  record_deleted: 'Someone else deleted it.',
  scene_limit: 'The group already holds 5 scenes.',
  service_unavailable: SERVER_FAILURE,
  storage_corrupt:
    'This phone’s copy was damaged before it could upload. Check your recent changes, and make the missing one again.',
  timeout: 'The connection is too slow. Try again.',
  unauthenticated: 'Sign in again to continue.',
  unexpected_response: SERVER_FAILURE,
  unknown: 'That didn’t work. Try again.',
  unknown_name: 'No group or scene has that name.',
  unreachable: 'Can’t reach Eavelight. Check your internet connection.',
} as const satisfies Record<
  ApiErrorCode | 'key_unavailable' | 'storage_corrupt' | 'unknown',
  string
>;
