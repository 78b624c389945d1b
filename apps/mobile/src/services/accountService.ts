import type {
  DeletionRequest,
  GoogleSignIn,
  ProfilePatch,
  Reauth,
  Session,
  SignIn,
  SignUp,
  User,
} from '@ar-clothing/contract';
import { api } from './client';

export const accountService = {
  signUp: (details: SignUp) => api.post<Session>('/auth/signup', details),
  signIn: (details: SignIn) => api.post<Session>('/auth/login', details),
  signInWithGoogle: (details: GoogleSignIn) => api.post<Session>('/auth/google', details),
  sendResetLink: (email: string) => api.post('/auth/forgot', { email }),
  signOut: () => api.post('/auth/logout'),
  requestDeletion: (proof: Reauth) => api.post<DeletionRequest>('/auth/delete-request', proof),
  me: () => api.get<User>('/me'),
  update: (patch: ProfilePatch) => api.patch<User>('/me', patch),
};
