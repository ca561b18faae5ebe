/** Starts the development server and Expo. When one of them exits, the other is stopped. */
import concurrently from 'concurrently';

const { result } = concurrently(
  [
    'npm run --silent dev:server',
    {
      command: 'expo start dev --go',
      env: {
        EXPO_PUBLIC_API_PORT: process.env.API_PORT,
        // Expo then needs neither an account nor a connection to its own servers.
        EXPO_OFFLINE: '1',
      },
    },
  ],
  // Raw mode leaves the terminal to Expo, for its QR code and keyboard commands.
  { raw: true, killOthersOn: ['failure', 'success'] },
);

result.catch(() => {
  process.exitCode = 1;
});
