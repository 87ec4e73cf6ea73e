import type {NativeStackScreenProps} from '@react-navigation/native-stack';

export type AuthStackParamList = {
  SignIn: undefined;
  VerifyCode: {phone: string; isNewOwner: boolean; resendAfterSeconds: number};
  NotInvited: {phone: string; otpCode: string};
  ChooseMembership: undefined;
  CreateFacility: undefined;
};

export type AuthScreenProps<Name extends keyof AuthStackParamList> =
  NativeStackScreenProps<AuthStackParamList, Name>;
