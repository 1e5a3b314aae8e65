<h1>Terms of use</h1>
<p>
  By using Pawtally you agree to these terms. The
  <a href="/privacy">privacy policy</a> says what happens to your information.
</p>

<h2>A journal, not veterinary care</h2>
<p>
  Pawtally knows only what you and your household log. It doesn't diagnose
  anything. An alert can be wrong, a cat can be ill without one, and your phone
  can delay or block a notification. Ask a vet about any concern. If your cat
  strains and can't pee, call a vet right away.
</p>

<h2>Free and paid plans</h2>
<p>
  The free plan covers one cat and shows the last 30 days. The paid plan adds
  unlimited cats, all of your history, daily checks for unusual changes, the PDF
  for your vet, photos on entries, photo backup and family sharing. One
  subscription belongs to one account and covers a household of up to 6 people,
  including you.
</p>

<h2>Your subscription</h2>
<ul>
  <li>
    The monthly plan lasts one month and the yearly plan lasts one year. The app
    shows the price in your currency before you buy.
  </li>
  <li>
    Your Apple or Google Play account is charged when you confirm the purchase.
  </li>
  <li>
    <strong
      >It renews automatically for the same length of time until you
      cancel.</strong
    >
    To avoid the next charge, cancel at least 24 hours before the current period
    ends. You can be charged for the renewal within those 24 hours. The store
    tells you before the price goes up.
  </li>
  <li>
    Change or cancel it in your
    <a href="https://apps.apple.com/account/subscriptions"
      >App Store subscriptions</a
    >
    or
    <a href="https://play.google.com/store/account/subscriptions"
      >Google Play subscriptions</a
    >. You keep the paid plan until the end of the period that you paid for.
    Deleting the app or your account does not cancel it.
  </li>
  <li>For a refund, ask the store where you bought it.</li>
  <li>
    On a new phone, restore your purchase from the Upgrade screen, using the
    same store account.
  </li>
</ul>
<p>
  When a subscription ends, none of your records are removed. You can keep
  logging for one cat, the others become read-only, and history older than 30
  days is hidden. The paid features stop, family sharing included, until you
  subscribe again.
</p>

<h2>Your records</h2>
<p>
  Your records and photos are yours. You allow us to store them, and to pass
  shared records to your household, only to run the features that you use.
  Records that you don't share exist only on your phone, so save a backup file
  from time to time.
</p>

<h2>Using the service</h2>
<p>
  Give your invite code only to people you trust, because members can change and
  delete shared entries. Don't upload anything unlawful, try to reach other
  people's data or disrupt the service.
</p>
<p>
  Pawtally is provided as it is, and we can't promise that it is always
  available or free of mistakes. Nothing here takes away rights that the law
  gives you. On an iPhone, Apple's
  <a href="https://www.apple.com/legal/internet-services/itunes/dev/stdeula/"
    >standard license agreement</a
  >
  also applies.
</p>

<h2>Contact</h2>
<p>Write to <a href="mailto:{{contactEmail}}">{{contactEmail}}</a>.</p>
