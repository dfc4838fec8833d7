import { complain } from './Complaint';

export interface Target {
  projectId: string;
  emulated: boolean;
  name: string;
}

/** A live project is only ever named on the command line, never picked up from the environment. */
export function targetOf(project: string | undefined, env: Record<string, string | undefined>): Target {
  const emulator = env.FIRESTORE_EMULATOR_HOST;
  if (emulator) {
    const projectId =
      project ||
      env.GCLOUD_PROJECT ||
      complain("Name the emulator's project with --project or GCLOUD_PROJECT.");
    return { projectId, emulated: true, name: `${projectId} on the emulator at ${emulator}` };
  }
  if (!project) complain('No target. Pass --project ID, or set FIRESTORE_EMULATOR_HOST and GCLOUD_PROJECT.');
  if (project.startsWith('demo-') || env.FIREBASE_AUTH_EMULATOR_HOST) {
    complain('This looks meant for the emulator, but FIRESTORE_EMULATOR_HOST is not set.');
  }
  return { projectId: project, emulated: false, name: `the LIVE project ${project}` };
}
