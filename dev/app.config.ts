import appJson from '../app.json';

const { name, slug, scheme, version, userInterfaceStyle } = appJson.expo;

// This project only serves JavaScript. The native development build comes from the root project.
export default {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
};
