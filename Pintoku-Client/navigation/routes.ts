import type {ChildProfile, Unit} from '@pintoku/common';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {Photo} from '../services/imageEditor/ImageEditor';
import type {Selection} from '../utils/cropGeometry';

/** Screens behind the parent gate, with the parameters that they take beside `parentToken`. */
type ParentRoutes = {
  Plans: {shouldRestore?: boolean};
  DeleteAccount: {};
  AnswerPage: {explanationId: string};
  Progress: {};
  Children: {};
  ChildForm: {profile?: ChildProfile};
  DataExport: {};
};

export type ParentDestination = {
  [Name in keyof ParentRoutes]: {name: Name; params?: ParentRoutes[Name]};
}[keyof ParentRoutes];

type LegalDocumentName = 'terms' | 'privacy' | 'licenses';

export type Routes = {
  Welcome: undefined;
  SignUp: {hasInviteCode: boolean};
  SignIn: undefined;
  PasswordReset: {email: string};
  AccountLoading: undefined;
  ChildProfile: undefined;
  Home: undefined;
  Camera: undefined;
  Crop: {photo: Photo; initialSelection: Selection};
  Generating: {
    explanationId: string;
    destination?: 'Player' | 'SimilarProblems';
  };
  Player: {explanationId: string};
  Chat: {explanationId: string; slideIndex?: number};
  SimilarProblems: {explanationId: string};
  Correction: {explanationId: string; mode: 'edit' | 'expression'};
  ParentGuide: {explanationId: string};
  Review: undefined;
  Unit: {unit: Unit};
  Worksheets: {profileId: string};
  History: undefined;
  Settings: undefined;
  ChangePassword: undefined;
  InviteCode: undefined;
  ParentGate: {
    destination: ParentDestination;
    reason?: 'quotaExceeded' | 'tokenExpired';
  };
  Legal: {documentName: LegalDocumentName};
} & {[Name in keyof ParentRoutes]: ParentRoutes[Name] & {parentToken: string}};

export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
