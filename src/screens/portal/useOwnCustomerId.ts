import {useFacilityProfile} from '../../context/FacilityContext';

/** The customer record of the signed-in member, whose role must be `customer`. */
export function useOwnCustomerId(): string {
  const {member} = useFacilityProfile();
  if (member.customerId === null) {
    throw new Error(
      `Member ${member.id} with role=${member.role} has no customerId`,
    );
  }
  return member.customerId;
}
