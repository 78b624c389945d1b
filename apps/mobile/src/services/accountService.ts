import type {
  AccountFate,
  DeletionRequest,
  GoogleSignIn,
  ProfilePatch,
  Reauth,
  Session,
  SignIn,
  SignUp,
  User,
} from '@ar-clothing/contract';
import { api, bearer, http } from './client';

export const accountService = {
  signUp: (details: SignUp) => api.post<Session>('/auth/signup', details),
  signIn: (details: SignIn) => api.post<Session>('/auth/login', details),
  signInWithGoogle: (details: GoogleSignIn) => api.post<Session>('/auth/google', details),
  sendResetLink: (email: string) => api.post('/auth/forgot', { email }),
  /** Goes round `api`, where a 401 for this old token would end the present session. */
  revoke: (token: string) =>
    http.post(
      '/auth/logout',
      {},
      {
        headers: bearer(token),
        validateStatus: (status) => status < 300 || status === 401,
      },
    ),
  isDeleted: async (userId: string) =>
    (await api.get<AccountFate>(`/auth/deleted/${userId}`)).deleted,
  requestDeletion: (proof: Reauth) => api.post<DeletionRequest>('/auth/delete-request', proof),
  me: () => api.get<User>('/me'),
  update: (patch: ProfilePatch) => api.patch<User>('/me', patch),
};
