export * from './applyFavouriteChanges';
export * from './applyItineraryChanges';
export {
  displayNameSchema,
  emailLinkRequestSchema,
  emailSchema,
  errorResponseSchema,
  mailLinkSchema,
  MIN_PASSWORD_LENGTH,
  newPasswordSchema,
  passwordRequestSchema,
  sessionSchema,
  SIGN_IN_CODE_LENGTH,
  signInCodeSchema,
  userProfileSchema,
  verifyRequestSchema,
} from './auth.schema';
export type * from './auth.schema';
export { editorPasswordRequestSchema } from './editor.schema';
export type * from './editor.schema';
export {
  accountDataSchema,
  favouriteChangeSchema,
  favouriteSchema,
  favouritesRequestSchema,
  favouritesResponseSchema,
  itinerariesRequestSchema,
  itinerariesResponseSchema,
  itineraryChangeSchema,
  MAX_CHANGES_PER_REQUEST,
  syncedItinerarySchema,
} from './sync.schema';
export type * from './sync.schema';
