import type { FirebaseApp } from 'firebase/app';
import { type Auth, initializeAuth, type Persistence } from 'firebase/auth';
import { type Firestore, getFirestore } from 'firebase/firestore/lite';
import { type Functions, getFunctions } from 'firebase/functions';

import type { CloudServices } from '@/types/cloud';

import { createAuthClient } from './authClient';
import { createDocumentStore } from './documentStore';
import { createWithingsApi } from './withingsApi';

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export function initializeClients(app: FirebaseApp, persistence: Persistence): FirebaseClients {
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
}

export function createCloudServices(clients: FirebaseClients): CloudServices {
  return {
    auth: createAuthClient(clients.auth),
    documents: createDocumentStore(clients.firestore),
    withings: createWithingsApi(clients.functions),
  };
}
