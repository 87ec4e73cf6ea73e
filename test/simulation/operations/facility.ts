import * as repository from '../../../src/services/repositories/facilityRepository';
import {requireApplicable, type Operation} from './operation';

function editFacility({workspace}, {random}) {
  return repository.updateFacility(
    workspace,
    random.pickFields({
      name: `Dryers ${random.drawInteger(1, 9999)}`,
      place: `Ward ${random.drawInteger(1, 9999)}`,
      timeZone: random.pickItem(['Asia/Kolkata', 'Asia/Colombo']),
      upiId: random.pickItem(['dryers@okbank', null]),
    }),
  );
}

function setFacilityRate({workspace}, {random}) {
  return repository.updateFacility(workspace, {
    rateMinor: random.drawInteger(300, 1500),
  });
}

async function setCurrency(device, {random}) {
  requireApplicable((await device.listRows('ledgerEntries')).length === 0);
  await repository.updateFacility(device.workspace, {
    currency: random.pickItem(['INR', 'USD']),
  });
}

function toggleStaffPayments({workspace, profile}) {
  return repository.updateFacility(workspace, {
    staffCanTakePayments: !profile.facility.staffCanTakePayments,
  });
}

function toggleChannel({workspace, profile}, {random}) {
  const channel = random.pickItem(['sms', 'whatsapp', 'push']);
  return repository.setChannelEnabled(workspace, {
    channel,
    isEnabled: !profile.facility.channels[channel],
  });
}

function setTemplate({workspace}, {random}) {
  return repository.setTemplate(workspace, {
    stage: random.pickItem(['received', 'dried', 'ready', 'picked_up']),
    template: random.pickItem(['There is news of your lot.', null]),
  });
}

export const FACILITY_OPERATIONS: Operation[] = [
  {run: editFacility, weight: 2},
  {run: setFacilityRate, weight: 4},
  {run: setCurrency, weight: 2},
  {run: toggleStaffPayments, weight: 6},
  {run: toggleChannel, weight: 2},
  {run: setTemplate, weight: 1},
].map(operation => ({...operation, isOwnerOnly: true}));
