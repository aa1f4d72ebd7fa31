export default function appConfig({ config }) {
  if (!/^https?:\/\/.*[^/]$/.test(process.env.EXPO_PUBLIC_API_URL ?? '')) {
    throw new Error(
      'Set EXPO_PUBLIC_API_URL to the address of your Kinbite server, such as https://api.example.com (no final slash).',
    );
  }
  return config;
}
