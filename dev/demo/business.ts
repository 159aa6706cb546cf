import {createApiClient} from '@plumtill/app/src/services/api/apiClient';
import type {Branch, Session} from '@plumtill/domain';

import type {RecordingMailer} from '../server/recordingMailer';
import {createDemoCatalog} from './catalog';
import {DEMO_LOGINS, DEMO_PASSWORD} from './logins';

export type DemoBusiness = Awaited<ReturnType<typeof createDemoBusiness>>;

/** Creates the branches, members and products, with no stock and no sales. */
export async function createDemoBusiness(apiUrl: string, mailer: RecordingMailer) {
  const publicClient = createApiClient({baseUrl: apiUrl, getToken: () => null});
  const createUser = ({token, member}: Session) => ({
    member,
    client: createApiClient({baseUrl: apiUrl, getToken: () => token}),
  });
  const {client: owner} = createUser(
    await publicClient.signUp({
      ...DEMO_LOGINS.owner,
      password: DEMO_PASSWORD,
      businessName: 'Fig & Thread',
    }),
  );

  async function createBranch(name: string, taxRatePct: string) {
    const {timeZone} = new Intl.DateTimeFormat().resolvedOptions();
    const branch = await owner.createBranch({name, currency: 'USD', taxRatePct, timeZone});
    return {
      branch,
      warehouse: await owner.createWarehouse({branchId: branch.id, name: 'Shop floor'}),
    };
  }

  async function createMember(role: 'manager' | 'cashier', branches: Branch[]) {
    const {email, displayName} = DEMO_LOGINS[role];
    await owner.inviteMember({email, role, branchIds: branches.map(branch => branch.id)});
    const token = mailer.getLatestLink(email).searchParams.get('token') ?? '';
    return createUser(
      await publicClient.acceptInvite({token, displayName, password: DEMO_PASSWORD}),
    );
  }

  const highStreet = await createBranch('High Street', '8.25');
  const riverside = await createBranch('Riverside', '7');
  await owner.createWarehouse({branchId: highStreet.branch.id, name: 'Stockroom'});
  return {
    apiUrl,
    owner,
    products: await createDemoCatalog(owner),
    cashierTill: {...highStreet, ...(await createMember('cashier', [highStreet.branch]))},
    managerTill: {
      ...riverside,
      ...(await createMember('manager', [highStreet.branch, riverside.branch])),
    },
  };
}
