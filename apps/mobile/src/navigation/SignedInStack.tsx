import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { PrivacyScreen } from '../screens/account/PrivacyScreen';
import { ProfileEditorScreen } from '../screens/account/ProfileEditorScreen';
import { AssistantChatScreen } from '../screens/assistant/AssistantChatScreen';
import { PaywallScreen } from '../screens/billing/PaywallScreen';
import { CaseDetailScreen } from '../screens/cases/CaseDetailScreen';
import { CaseEditorScreen } from '../screens/cases/CaseEditorScreen';
import { DeadlineEditorScreen } from '../screens/deadlines/DeadlineEditorScreen';
import { useReminders } from '../screens/deadlines/useReminders';
import { useOfflineDocuments } from '../screens/documents/useOfflineDocuments';
import { DocumentViewerScreen } from '../screens/documents/viewer/DocumentViewerScreen';
import { DocumentWizardScreen } from '../screens/documents/wizard/DocumentWizardScreen';
import { PrepPackScreen } from '../screens/prep/PrepPackScreen';
import { useAutoSync } from '../services/sync/useRecords';
import { PageCameraScreen } from '../screens/capture/PageCameraScreen';
import { PageEditorScreen } from '../screens/capture/PageEditorScreen';
import { FillCaseScreen } from '../screens/papers/fill/FillCaseScreen';
import { PaperCaptureScreen } from '../screens/papers/PaperCaptureScreen';
import { PaperResultScreen } from '../screens/papers/PaperResultScreen';
import { ScanCaptureScreen } from '../screens/scans/ScanCaptureScreen';
import { AskForChangesScreen } from '../screens/scans/changes/AskForChangesScreen';
import { ChangeMessageScreen } from '../screens/scans/changes/ChangeMessageScreen';
import { RevisionScreen } from '../screens/scans/changes/RevisionScreen';
import { ContractReaderScreen } from '../screens/scans/reader/ContractReaderScreen';
import { ScanResultScreen } from '../screens/scans/result/ScanResultScreen';
import { HomeTabs } from './HomeTabs';
import { STACK_OPTIONS, type SignedInRoutes } from './routes';

const Stack = createNativeStackNavigator<SignedInRoutes>();

export const SignedInStack = () => {
  useAutoSync();
  useReminders();
  useOfflineDocuments();

  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Home" component={HomeTabs} />
      <Stack.Screen name="CaseEditor" component={CaseEditorScreen} />
      <Stack.Screen name="CaseDetail" component={CaseDetailScreen} />
      <Stack.Screen name="PrepPack" component={PrepPackScreen} />
      <Stack.Screen name="DocumentWizard" component={DocumentWizardScreen} />
      <Stack.Screen name="DocumentViewer" component={DocumentViewerScreen} />
      <Stack.Screen name="DeadlineEditor" component={DeadlineEditorScreen} />
      <Stack.Screen
        name="Paywall"
        component={PaywallScreen}
        options={{ animation: 'slide_from_bottom' }}
      />
      <Stack.Screen name="AssistantChat" component={AssistantChatScreen} />
      <Stack.Screen name="ProfileEditor" component={ProfileEditorScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="ScanCapture" component={ScanCaptureScreen} />
      <Stack.Screen name="ScanResult" component={ScanResultScreen} />
      <Stack.Screen name="ContractReader" component={ContractReaderScreen} />
      <Stack.Screen name="AskForChanges" component={AskForChangesScreen} />
      <Stack.Screen name="ChangeMessage" component={ChangeMessageScreen} />
      <Stack.Screen name="Revision" component={RevisionScreen} />
      <Stack.Screen name="PaperCapture" component={PaperCaptureScreen} />
      <Stack.Screen name="PaperResult" component={PaperResultScreen} />
      <Stack.Screen name="FillCase" component={FillCaseScreen} />
      <Stack.Screen
        name="PageCamera"
        component={PageCameraScreen}
        options={{ animation: 'slide_from_bottom' }}
      />
      <Stack.Screen
        name="PageEditor"
        component={PageEditorScreen}
        options={{ gestureEnabled: false }}
      />
    </Stack.Navigator>
  );
};
