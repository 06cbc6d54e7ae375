import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

/** Files stay on the phone. AsyncStorage excludes its own directory, and the copies are here. */
const EXCLUDE_DOCUMENTS_FROM_BACKUP = `\
    var documents = URL.documentsDirectory
    var backup = URLResourceValues()
    backup.isExcludedFromBackup = true
    try? documents.setResourceValues(backup)`;

/** Keeps `---` and `"` as typed. Only a multi-line input, the editor, is a UITextView. */
const TURN_OFF_SMART_PUNCTUATION = `\
    _ = NotificationCenter.default.addObserver(
      forName: UITextView.textDidBeginEditingNotification, object: nil, queue: .main
    ) { notification in
      guard let editor = notification.object as? UITextView else { return }
      MainActor.assumeIsolated {
        editor.smartQuotesType = .no
        editor.smartDashesType = .no
        editor.reloadInputViews()
      }
    }`;

/** Does at launch the two things on iOS for which React Native and Expo have no setting. */
const withIosLaunchCode: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: `${EXCLUDE_DOCUMENTS_FROM_BACKUP}\n${TURN_OFF_SMART_PUNCTUATION}`,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '    //',
      tag: 'launch-code',
    }).contents;
    return mod;
  });

export default withIosLaunchCode;
