import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { timestampOf } from '../../services/files/fileNames';
import { openFolder } from '../../services/files/folder';
import { liveScan } from '../scan/scanOwner';
import { showToast } from '../views/toastStore';
import { shareFrom } from './sharing';

const folder = openFolder('reports');

/** Writes what the link has logged, and opens the share sheet. Only the newest report is kept. */
export async function shareConnectionReport(): Promise<void> {
  const name = `connection_report_${timestampOf(new Date())}.json`;
  const app = `${Constants.expoConfig?.name} ${Constants.expoConfig?.version}`;
  const report = {
    app,
    platform: `${Platform.OS} ${Platform.Version}`,
    ...liveScan().link.report(),
  };
  try {
    folder.list().forEach(folder.remove);
    folder.write(name, JSON.stringify(report, undefined, 1));
  } catch {
    return showToast('The report could not be written. Is the storage full?');
  }
  await shareFrom(folder, name, 'application/json');
}
