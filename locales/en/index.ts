import accountText from './account.json';
import alertsText from './alerts.json';
import appText from './app.json';
import commonText from './common.json';
import detailText from './detail.json';
import ecgReportText from './ecgReport.json';
import exportText from './export.json';
import filtersText from './filters.json';
import firstRunText from './firstRun.json';
import measuresText from './measures.json';
import recordingsText from './recordings.json';
import reportText from './report.json';
import settingsText from './settings.json';
import trendsText from './trends.json';
import withingsText from './withings.json';

export default {
  common: commonText,
  measures: measuresText,
  app: appText,
  firstRun: firstRunText,
  recordings: recordingsText,
  filters: filtersText,
  trends: trendsText,
  detail: detailText,
  settings: settingsText,
  alerts: alertsText,
  export: exportText,
  report: reportText,
  ecgReport: ecgReportText,
  account: accountText,
  withings: withingsText,
};
