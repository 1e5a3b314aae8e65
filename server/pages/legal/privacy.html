<h1>Privacy policy</h1>
<p>
  Pawtally is a litter box journal for your cats. Your logs stay on your phone
  unless you choose to share them. We never sell your records, show ads or send
  anything to outside analytics.
</p>

<h2>On your phone</h2>
<p>
  Your cats, entries, weights, notes and photos are kept on your phone. Timers,
  notifications, alerts and the PDF for your vet are made there too. None of
  this needs an account. The app opens your camera or photos only when you add a
  photo, and it removes the photo's location.
</p>
<p>
  When you save or send a PDF, a spreadsheet (CSV) or a backup file, it goes
  only where you choose in your phone's share sheet. We get no copy. These files
  have no password, so anyone who has one can read it.
</p>

<h2>On our server, if you sign in</h2>
<ul>
  <li>
    <strong>Your email address</strong>, to send you one-time codes and to
    recognize your account, and a record of each sign-in, to keep you signed in.
  </li>
  <li>
    <strong>Your subscription</strong>: the proof of purchase from the App Store
    or Google Play, whether it is active and until when. We check it with that
    store. We never see your payment details.
  </li>
  <li>
    <strong>Your household</strong>, if you create or join one: its members, the
    shared cats' names and birth years, and their entries, weights and notes,
    with the local time of each and who logged it. Entries that you log for an
    unknown cat are shared with the household too. Earlier or restored ones are
    shared once you keep no cat private. The records of a cat that you keep
    private are not sent.
  </li>
  <li>
    <strong>Backups of your photos</strong>, on the paid plan, including photos
    of cats that you keep private. They are stored encrypted and no other user
    can open them, not even in your household. Our server holds the key and can
    decrypt them, so this is not end-to-end encryption.
  </li>
</ul>
<p>
  Our server sees your IP address whenever the app or your browser contacts it.
  When you ask for a code, it keeps a scrambled form of your IP address and
  email address for about an hour, to limit abuse. The connection is encrypted.
</p>

<h2>Who else sees it</h2>
<ul>
  <li>
    Household members see each other's email addresses, when the owner's
    subscription renews or ends, and everything shared with the household.
    Anyone with the invite code can join while there is room. Someone who leaves
    or is removed keeps the copy that is already on their phone, and what they
    shared stays with the household.
  </li>
  <li>
    The services that host our server and deliver our email handle this
    information for us.
  </li>
  <li>Apple or Google handles your purchase under its own privacy policy.</li>
</ul>

<h2>Deleting your data</h2>
<p>
  We keep your information until you delete your account, also after a
  subscription ends. Delete it in the app's Settings, or on the
  <a href="/delete-account">account deletion page</a>. This erases your email
  address, your subscription record, your photo backups and your place in a
  household from our server.
</p>
<ul>
  <li>
    If you own the household, it ends and its records are erased from our
    server. Members keep the copies on their phones.
  </li>
  <li>
    If you are a member, the shared cats and entries stay with the household,
    without your email address or photos.
  </li>
  <li>
    Deleting in the app also erases Pawtally's data on that phone. It doesn't
    reach your other phones or files that you saved or sent.
  </li>
  <li>
    Deleting your account does not cancel your subscription. Cancel it in the
    App Store or Google Play.
  </li>
</ul>
<p>
  Deleting a shared entry erases its note and details. Our server keeps its cat,
  time, kind or weight, and who logged it, marked as deleted, until the
  household ends. A household also ends when its owner leaves it.
</p>
<p>
  If you aren't signed in, you can erase the data on your phone in Settings.
</p>

<h2>Contact</h2>
<p>
  To ask what we hold about you, or to have it corrected or deleted, write to
  <a href="mailto:{{contactEmail}}">{{contactEmail}}</a>.
</p>
