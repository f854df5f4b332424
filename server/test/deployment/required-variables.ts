export const requiredVariables = {
  PUBLIC_BASE_URL: 'https://rafu.test',
  SECRET_KEY: 'k'.repeat(32),
  OPERATOR_EMAILS: 'operator@rafu.test',
  PRIVACY_POLICY_URL: 'https://legal.rafu.test/privacy',
  TRUST_PROXY: '1',
  DATABASE_PATH: '/var/lib/rafu/rafu.sqlite',
  KANNEL_URL: 'http://127.0.0.1:13013',
  KANNEL_USERNAME: 'rafu',
  KANNEL_PASSWORD: 'kannel-password',
  KANNEL_SENDER_ID: 'RAFU',
  SMTP_HOST: 'mail.rafu.test',
  SMTP_FROM_ADDRESS: 'hello@rafu.test',
}
