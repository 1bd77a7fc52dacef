/** Users that sample_data/users.py creates. */
export const testLogins = {
  adult: 'adult@example.com',
  secondAdult: 'second-adult@example.com',
  minor: 'minor@example.com',
  moderator: 'moderator@example.com',
};
