// The writes that need the network.
import {requireApplicable, type Operation} from './operation';

async function pickStaffMember(device, {random}) {
  requireApplicable(device.isOnline);
  const members = await device.workspace.api.members.listMembers();
  const {phone: founderPhone} = device.world.devices[0].user;
  return requireApplicable(
    random.pickItem(members.filter(({phone}) => phone !== founderPhone)),
  );
}

async function removeMember(device, world) {
  const {id} = await pickStaffMember(device, world);
  await device.workspace.api.members.removeMember(id);
}

async function signOutMember(device, world) {
  const {id} = await pickStaffMember(device, world);
  await device.workspace.api.members.signOutMember(id);
}

async function changeMemberRole(device, world) {
  const member = await pickStaffMember(device, world);
  const role = member.role === 'staff' ? 'owner' : 'staff';
  await device.workspace.api.members.updateMember(member.id, {role});
  world.devices.find(({user}) => user.phone === member.phone).user.role = role;
}

/** Invites each user who is not a member, and returns their number. */
export async function inviteMissingMembers({workspace}, {devices}) {
  const members = await workspace.api.members.listMembers();
  const missingDevices = devices.filter(
    ({user}) =>
      user.role !== 'customer' &&
      !members.some(({phone}) => phone === user.phone),
  );
  for (const {name, user} of missingDevices) {
    await workspace.api.members.inviteMember({name, ...user});
  }
  return missingDevices.length;
}

async function reinviteMember(device, world) {
  requireApplicable(
    device.isOnline &&
      (await device.listRows('members')).some(member => !member.active),
  );
  requireApplicable(await inviteMissingMembers(device, world));
}

async function signOut(device) {
  requireApplicable(
    device.profile && (await device.listUnsyncedItems()).length === 0,
  );
  await device.sessionManager.signOut(device.workspace);
}

export const MEMBER_OPERATIONS: Operation[] = [
  {run: removeMember, weight: 4, isOwnerOnly: true},
  {run: reinviteMember, weight: 60, isOwnerOnly: true},
  {run: signOutMember, weight: 1, isOwnerOnly: true},
  {run: changeMemberRole, weight: 4, isOwnerOnly: true},
  {run: signOut, weight: 1},
];
