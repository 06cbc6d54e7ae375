import { withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

const key = 'AsyncStorage_db_size_in_MB';

/** Android caps AsyncStorage at 6 MB. The records of 20,000 documents take about 25. */
const withLargerDatabase: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    const others = mod.modResults.filter((item) => item.type !== 'property' || item.key !== key);
    return { ...mod, modResults: [...others, { type: 'property', key, value: '256' }] };
  });

export default withLargerDatabase;
