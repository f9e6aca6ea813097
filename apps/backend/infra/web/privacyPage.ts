/** What the server stores about a person. Keep it true: `eraseUser` is what deleting does. */
export const PRIVACY_PAGE = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>Privacy · Shiftpoints</title>
<style>body { font: 1rem/1.5 system-ui, sans-serif; max-width: 40rem; margin: auto; padding: 1rem }</style>
<main>
<h1>Privacy in Shiftpoints</h1>
<p>Your data is on this server. Your manager can tell you who runs it. Shiftpoints has no
advertising or tracking, and does not read your location or contacts.</p>

<h2>What is stored</h2>
<ul>
<li>Your name, your e-mail address and, if you add one, your photo.</li>
<li>A hash of your password, never the password.</li>
<li>Your company and role, your shifts, and the days on which you are away.</li>
<li>Your tasks, when you completed them, your notes and flags, your points and badges, and each
task's history.</li>
<li>Your notification settings, your notifications of the last three days, and for each phone on
which you signed in a random id, its platform and its address for notifications.</li>
<li>Counts of wrong passwords, wrong invite codes and reset mails, for up to an hour.</li>
<li>In the server's log, each request's kind and time with your account's id, and where in its
code the app crashed.</li>
</ul>
<p>Your phone keeps a copy of your work so that it works without a signal. Signing out clears it,
except for work that has not been sent.</p>

<h2>Who sees it</h2>
<p>Your company's managers see your name, e-mail address, photo, shifts, tasks, notes and figures.
They can make a link that resets an employee's password. Other employees do not see your work or notes, except
that whoever takes over one of your tasks sees who did what in its history.
Whoever runs the server can read all that is stored. A reset mail goes through the mail service
that they chose.</p>

<h2>Changing and deleting</h2>
<p>In <a href="/app/profile">Profile, under Account</a>, you can change your name, e-mail address
and password, leave your company, and delete your account. A company that you are no longer in
keeps your name and address as they were when you went.</p>
<p>Deleting removes your name, e-mail address, photo, notes, phones and sign-ins at once. The
company keeps its tasks, shifts and figures under “Former member”, with what its managers wrote.
Backups made earlier hold your data until whoever runs the server removes them.</p>
</main>
</html>
`;
