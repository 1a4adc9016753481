import type { CaseInput, Paper, Template } from '@evenhand/api';
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type SignedOutRoutes = {
  Welcome: undefined;
  SignInEmail: { disclaimerAcceptedAt: string };
  SignInCode: { disclaimerAcceptedAt: string; email: string };
};

export type TabRoutes = {
  Cases: undefined;
  Scan: undefined;
  Assistant: undefined;
  Account: undefined;
};

export type PaywallReason = 'scan' | 'document' | 'account';

export type PackView = 'checklist' | 'timeline' | 'evidence' | 'outline';

export type SignedInRoutes = {
  Home: NavigatorScreenParams<TabRoutes> | undefined;
  /** `field` narrows the editor to the questions around that one. */
  CaseEditor: { caseId?: string; paper?: Paper; field?: keyof CaseInput } | undefined;
  CaseDetail: { caseId: string };
  PrepPack: { caseId: string; view?: PackView };
  DeadlineEditor: { caseId: string; deadlineId?: string };
  PaperCapture: { caseId?: string } | undefined;
  PaperResult: { paper: Paper; draftId: string; caseId?: string };
  FillCase: { caseId: string; paper: Paper };
  PageCamera: { draftId: string; retakeId?: string };
  PageEditor: { draftId: string; pageId: string };
  /** `draftId` hands over the pages that another screen gathered. */
  ScanCapture: { caseId?: string; revisionOf?: string; draftId?: string } | undefined;
  ScanResult: { scanId: string };
  /** `start` is the place in the text to open at. */
  ContractReader: { scanId: string; start?: number };
  AskForChanges: { scanId: string };
  ChangeMessage: { scanId: string; flagIds: string[] };
  Revision: { scanId: string };
  DocumentWizard: { caseId: string; templateKind?: Template['kind']; documentId?: string };
  DocumentViewer: { documentId: string };
  AssistantChat: { caseId?: string; scanId?: string; flagId?: string } | undefined;
  Paywall: { reason: PaywallReason };
  ProfileEditor: undefined;
  Privacy: undefined;
};

export type ScreenProps<Name extends keyof SignedInRoutes> = NativeStackScreenProps<
  SignedInRoutes,
  Name
>;

export type SignedOutScreenProps<Name extends keyof SignedOutRoutes> = NativeStackScreenProps<
  SignedOutRoutes,
  Name
>;

/** For a screen that is both a tab, with no params, and a pushed route. */
export type TabOrPushedProps<Name extends keyof SignedInRoutes> = {
  route: { name: Name | keyof TabRoutes; params?: SignedInRoutes[Name] };
};

export const useAppNavigation = () => useNavigation<NativeStackNavigationProp<SignedInRoutes>>();

export const STACK_OPTIONS = { headerShown: false, animation: 'slide_from_right' } as const;
