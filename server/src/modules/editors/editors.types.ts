export interface EditorIdentity {
  id: string;
  email: string;
}

declare module 'express-serve-static-core' {
  interface Locals {
    /** Set for every route under /admin/api that requires an editor's session. */
    editor: EditorIdentity;
  }
}
