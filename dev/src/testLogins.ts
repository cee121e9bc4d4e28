export const TEST_USER = { email: 'visitor@example.com', password: 'walk-the-rambla' };
export const TEST_EDITOR = { email: 'editor@example.com', password: 'edit-the-rambla' };
