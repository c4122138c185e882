subskill: Central Ideas and Details
questions:
  - id: cid-001
    difficulty: easy
    topic: sidewinder locomotion
    passage: |-
      Loose sand is a difficult surface for a snake, since the grains tend to slide away when pushed. The sidewinder, a rattlesnake of North American deserts, avoids this problem by hardly sliding at all. It lifts one section of its body, swings that section ahead, and sets it down while other sections stay planted. Because the snake presses mostly downward, the sand beneath it stays in place. A sidewinder can even climb dunes on which many other snakes would slip.
    stem: |-
      Which choice best states the main idea of the text?
    choices:
      - text: 'Sidewinders travel more quickly on sand dunes than they do on firm, level ground.'
        mistake: |-
          Dunes do come up, but the comparison there is between sidewinders and other snakes. The text never measures a sidewinder’s speed on different surfaces.
      - text: 'Sidewinders move forward by pushing loose grains of sand out of their way.'
        mistake: |-
          Grains sliding away is the problem that the sidewinder avoids. According to the text, the sand under this snake stays in place.
      - text: 'Many desert snakes have adopted the sidewinder’s method of climbing dunes.'
        mistake: |-
          Other snakes are mentioned because they would slip on the dunes. Nothing suggests that they have begun moving the way a sidewinder does.
      - text: 'Sidewinders move in a way that is well suited to traveling over loose sand.'
        correct: true
    rationale: |-
      The text opens with a problem: sand slides away when a snake pushes on it. Every later sentence explains how the sidewinder’s lifting motion solves that problem or shows how well the solution works.
      When a passage moves from a problem to a solution, expect the main idea to mention both. Here they are the loose sand and the snake’s way of moving.

  - id: cid-002
    difficulty: medium
    topic: 'poem: shadow at noon'
    passage: |-
      The following text is from a poem.
      > All morning you went on ahead of me,
      > So tall, so certain of the westward road,
      > That I was pleased to think the shape was mine
      > And walked the straighter, trying to keep up.
      > Now noon has heaped you underneath my boots,
      > A puddle hardly wider than my hat.
      > I do not grudge the loss of company;
      > I only fear that this time you are right,
      > And all that early height was flattery.
    stem: |-
      Based on the text, what troubles the speaker about the shadow at noon?
    choices:
      - text: 'It no longer provides the speaker with a companion on the journey.'
        mistake: |-
          The speaker does mention “the loss of company,” but only to dismiss it. “I do not grudge” means that the speaker doesn’t resent that loss.
      - text: 'It may give a truer picture of the speaker than it did earlier.'
        correct: true
      - text: 'It can no longer show the speaker which road leads west.'
        mistake: |-
          The morning shadow seemed “certain of the westward road,” yet the speaker never worries about getting lost. The fear concerns the shadow’s size.
      - text: 'It may be making the speaker seem less impressive than the speaker really is.'
        mistake: |-
          This reverses the worry. The speaker suspects that the small noon shadow is “right” and that the tall morning shadow was the misleading one.
    rationale: |-
      Look for the line that names a worry: “I only fear that this time you are right.” At noon the shadow is tiny, while in the morning it was tall enough to make the speaker proud. Calling that height “flattery” means it may have been false praise, so the small version may be the honest one.
      Poems often reject one feeling just before admitting another. Read past the denial.

  - id: cid-003
    difficulty: hard
    topic: Inca khipu
    passage: |-
      On the knotted-cord records known as khipus, Inca administrators typically registered a number as a series of digits running down a hanging cord, from the highest place value to the lowest. Digits in the tens place and above were tied as clusters of simple knots, whereas a digit in the ones place took a distinctive form: a figure-eight knot for one, or a coiled “long knot” for two through nine. Zero, in any place, was a stretch of bare cord. The convention was not merely ornamental. A cord sometimes carried several numbers in succession, and spacing alone would have been an ambiguous guide to where one of them stopped.
    stem: |-
      Based on the text, which feature of a cord would most clearly indicate that the cord records more than one number?
    choices:
      - text: 'A stretch of bare cord lying between two clusters of simple knots'
        mistake: |-
          A gap looks like a natural divider, but bare cord can be a zero inside a single number, such as 2,030. The text calls spacing ambiguous.
      - text: 'A figure-eight knot tied farther down than two clusters of simple knots'
        mistake: |-
          This is just what one three-digit number ending in one would look like: hundreds, then tens, then the special knot for the ones place.
      - text: 'A cluster of simple knots tied farther down than a long knot'
        correct: true
      - text: 'A long knot tied below both a cluster of simple knots and a bare stretch'
        mistake: |-
          Three different features can still form one number. Simple knots, a bare stretch, and a long knot could be the digits of 305, in order.
    rationale: |-
      Combine two details. Digits run downward from the highest place to the lowest, so the ones digit ends a number. A long knot is used only in the ones place. Any knots below a long knot must therefore belong to a new number.
      When a passage lays out a system, try each choice against its rules. All the other arrangements can be read as a single number.

  - id: cid-004
    difficulty: easy
    topic: bar-tailed godwit migration
    passage: |-
      Each fall, bar-tailed godwits fly from Alaska to New Zealand, crossing about 11,000 kilometers of ocean without stopping to eat or rest. The birds get ready weeks in advance. They feed on clams and worms until fat makes up roughly half their body weight, and their flight muscles grow larger. Shortly before departure, their digestive organs, which won’t be needed on the way, shrink. A godwit that is about to take off is physically quite different from the bird it was in midsummer.
    stem: |-
      Which choice best states the main idea of the text?
    choices:
      - text: 'Godwits leave Alaska each fall because clams and worms become scarce there.'
        mistake: |-
          Food shortages do drive some migrations, but this text never says why godwits leave. Clams and worms appear only as the source of their fat.
      - text: 'Godwits lose about half their body weight in the weeks before they migrate.'
        mistake: |-
          The birds gain weight before leaving. “Roughly half” describes how much of a departing godwit is fat, not how much it has lost.
      - text: 'Godwits undergo major bodily changes that prepare them for a long nonstop flight.'
        correct: true
      - text: 'Godwits have smaller digestive organs than most other birds that cross oceans.'
        mistake: |-
          The organs become smaller than they were earlier in the same bird. No other species is mentioned, and the shrinking is just one of several changes.
    rationale: |-
      After describing the journey, the text says that the birds “get ready” and lists three changes: more fat, bigger flight muscles, and smaller digestive organs. The last sentence sums these up by calling the bird “physically quite different.”
      If a passage gives a list of details, ask what they share. These are all ways that the body prepares for the flight.

  - id: cid-005
    difficulty: hard
    topic: school choice lotteries
    passage: |-
      Families who seek out a school of choice may differ from other families in ways that independently affect achievement, so economists prize admissions lotteries: because chance alone separates winners from losers, later differences between the two can be credited to the offer of a seat. Yet a school holds a lottery only when applicants outnumber seats, and a surplus of applicants is plausibly a sign that parents have noticed something the school does well. Policymakers who cite lottery studies to justify expanding schools of choice generally may thus be trusting a method that eliminates selection among students while quietly depending on selection among schools.
    stem: |-
      Which choice best states the main idea of the text?
    choices:
      - text: 'Lottery studies may overstate the benefits of the schools they examine, since families who apply to those schools differ from families who do not.'
        mistake: |-
          Lotteries solve this very problem. Winners and losers all applied, so differences between applicants and other families can’t distort the comparison within those schools.
      - text: 'Lottery studies suggest that parents are better able than policymakers to recognize which schools of choice are likely to raise achievement.'
        mistake: |-
          Parents may notice good schools, but the text offers that as a possibility, not a finding, and never compares their judgment with that of policymakers.
      - text: 'Lottery studies may measure certain schools’ effects soundly and still be a poor guide to the effects of schools of choice as a whole.'
        correct: true
      - text: 'Lottery studies would be more informative if popular schools of choice were expanded until they could seat most of their applicants.'
        mistake: |-
          Expansion is the policy that the studies are used to justify, not a proposed repair. With enough seats, a school would hold no lottery to study.
    rationale: |-
      The first sentence grants that lotteries give a fair test of a school. “Yet” introduces a limit: only schools with extra applicants hold lotteries, and those may be unusually good. Their results might not carry over to schools of choice “generally.”
      Separate two kinds of criticism: that a study’s result is wrong, and that a correct result is being applied too widely. This author makes only the second.

  - id: cid-006
    difficulty: medium
    topic: trompe l’oeil
    passage: |-
      Painters of trompe l’oeil, pictures meant to be mistaken briefly for real objects, have returned again and again to letters, playing cards, and scraps of newsprint tacked to boards. Such things were cheap and familiar, but their chief advantage lay elsewhere. When a viewer moves, near objects appear to shift against those behind them, and a painted scene with great depth gives itself away by failing to shift. An actual envelope lying flat against a board would barely shift either, so a painted one can survive the viewer’s first few steps.
    stem: |-
      According to the text, what is the main reason that items such as letters are useful subjects for trompe l’oeil painters?
    choices:
      - text: 'Such items are so familiar that viewers seldom stop to inspect them closely.'
        mistake: |-
          The items are called familiar, but the same sentence says that their “chief advantage lay elsewhere.” How closely viewers inspect them isn’t discussed.
      - text: 'Such items change little in appearance as viewers move, even when the items are real.'
        correct: true
      - text: 'Such items can be painted so that they seem to shift as viewers walk past them.'
        mistake: |-
          Painted things fail to shift, whatever their subject. A painted envelope succeeds because a viewer wouldn’t expect much shifting from a real one.
      - text: 'Such items make the scenes behind them look deeper than those scenes really are.'
        mistake: |-
          Great depth is what exposes a painting as fake. These artists avoid depth by showing thin objects that lie directly against a board.
    rationale: |-
      “Their chief advantage lay elsewhere” tells you that the real reason is coming next. A deep painted scene is exposed when you move, because nothing in it shifts. A real envelope on a board hardly shifts either, so the painted one behaves as you expect.
      When a question asks for the main reason, watch for a lesser reason that the author mentions first and then sets aside.

  - id: cid-007
    difficulty: hard
    topic: negotiation first offers
    passage: |-
      Sellers who make the first offer tend to secure higher prices, an advantage usually credited to anchoring: any salient figure, however arbitrary, drags a buyer’s estimate of an item’s worth toward itself. Psychologist Anjali Saxena had sellers in simulated negotiations open with identical high figures, which buyers were told had been either chosen by the seller or assigned by lottery. Privately appraising the item just afterward, these two groups exceeded by equal margins the appraisals of a third, which had received no opening offer. The prices eventually paid divided the groups differently: buyers with no reason to think that the figure disclosed anything of the seller’s resolve paid no more than the third group did, and considerably less than the remaining buyers.
    stem: |-
      Based on the text, what do Saxena’s results indicate about the advantage of making the first offer?
    choices:
      - text: 'It can arise even when buyers are free of the bias that is usually held responsible for it.'
        mistake: |-
          This turns the finding around. Saxena observed the bias without the advantage, not the advantage without the bias: the only group that paid extra also gave inflated appraisals.
      - text: 'It depends on buyers’ treating a deliberately chosen figure as a better guide to an item’s worth than an arbitrary one.'
        mistake: |-
          The figure’s source did affect prices, but not by changing what buyers thought the item was worth. Chosen and random figures raised appraisals “by equal margins.”
      - text: 'It disappears when a figure is known to be arbitrary, contrary to the usual account’s claim that such figures sway estimates.'
        mistake: |-
          The advantage did disappear, but that particular claim was confirmed. Buyers who thought the figure came from a lottery raised their estimates as much as the others did.
      - text: 'It does not follow automatically from the distortion of judgment that is commonly invoked to explain it.'
        correct: true
    rationale: |-
      Track two measurements separately. Appraisals rose equally whether the figure seemed chosen or random, so anchoring occurred in both groups. Yet the lottery group, for whom the figure revealed nothing about the seller, paid no extra. Anchoring was present and the advantage was absent, so anchoring alone doesn’t produce it.
      Showing that a cause isn’t enough for an effect is different from showing that the effect can occur without it.

  - id: cid-008
    difficulty: easy
    topic: sphere packing
    passage: |-
      Grocers often stack oranges in a pyramid, with each layer resting in the hollows of the layer below. In 1611, Johannes Kepler proposed that no arrangement of equal spheres fills space more tightly than this one. Few mathematicians doubted him. Showing that he was right, however, meant ruling out every other possible arrangement, including countless irregular ones. A proof was not announced until 1998, and it required hundreds of pages of reasoning along with extensive computer calculations.
    stem: |-
      Which choice best states the main idea of the text?
    choices:
      - text: 'An idea about packing spheres was easy to believe but very hard to prove.'
        correct: true
      - text: 'Computers revealed a tighter way of packing spheres than the one Kepler proposed.'
        mistake: |-
          Computers were involved, but they helped show that Kepler was right. The proof ruled out the possibility of any tighter arrangement.
      - text: 'Most mathematicians rejected Kepler’s idea about packing spheres until 1998.'
        mistake: |-
          Lacking a proof isn’t the same as rejecting an idea. The text says that “few mathematicians doubted him” during the long wait.
      - text: 'Grocers changed how they pack fruit in response to a mathematical discovery.'
        mistake: |-
          The oranges just help you picture the arrangement. The text never says that grocers learned it from mathematicians or changed their habits.
    rationale: |-
      The passage turns on “however.” Before that word, Kepler’s idea looks obvious: grocers use the arrangement, and few mathematicians doubted it was the tightest. After that word, you learn that proving it took almost four centuries and enormous effort.
      When a text is built on a contrast, choose the answer that holds both sides of it.

  - id: cid-009
    difficulty: medium
    topic: 'poem: thaw in a ditch'
    passage: |-
      The following text is from a poem.
      > Let others watch the orchard for the spring
      > And wait till blossoms tell them it has come.
      > I had the news a good five weeks ago
      > From that low ditch behind the cattle shed,
      > Where, under ice as gray as kitchen rags,
      > A thread of water cleared its throat and moved.
      > By May the trees will have the town’s applause
      > For saying, in their fine and public way,
      > What mud said first, with no one there but me.
    stem: |-
      Which choice best states the main idea of the text?
    choices:
      - text: 'The speaker is impatient because the orchard is blossoming weeks later than it usually does.'
        mistake: |-
          The five weeks measure how long ago the speaker noticed the thaw. Nothing says the trees are late, and it is “others” who wait for them.
      - text: 'The speaker regrets that the townspeople ignored the speaker’s announcement of spring.'
        mistake: |-
          The town does miss the thaw, but the speaker never announces it. The speaker receives “the news” and seems pleased to have been alone.
      - text: 'The speaker finds that spring shows itself in a humble place well before its more admired signs appear.'
        correct: true
      - text: 'The speaker believes that the beauty of spring makes up for the dreariness of winter on a farm.'
        mistake: |-
          Gray ice and fine blossoms do contrast, but both belong to spring’s arrival here. The poem compares two signs of one season and favors the plainer.
    rationale: |-
      Put the images into plain words. Other people learn of spring from orchard blossoms. The speaker learned of it five weeks ago, from water moving in a ditch. The closing lines repeat the point: the trees get applause for saying “what mud said first.”
      In a poem, an idea that appears at both the beginning and the end is usually the central one.

  - id: cid-010
    difficulty: hard
    topic: Nana Asma’u’s teachers
    passage: |-
      Nana Asma’u, a nineteenth-century scholar in what is now Nigeria, trained women known as *jajis* to carry her instructional poems to villages. Some of the poems are expansive; others are so compressed—one is little more than a rhymed inventory of the Qur’an’s chapters—that it is tempting to infer that she thought their hearers capable of only the rudiments. One historian objects that this inference mistakes the script for the lesson. Nor will she accept the flattering alternative, that villagers were expected to reconstruct the omitted matter for themselves. What an author commits to verse in such a system, she argues, is a remainder: all that is to be conveyed, less whatever can safely be left to the conveyance.
    stem: |-
      Suppose that two of Asma’u’s poems, one expansive and one compressed, were the basis of equally thorough lessons. Based on the text, the historian would most likely draw which conclusion?
    choices:
      - text: 'Asma’u expected those who taught the expansive poem to have been more fully trained in its subject.'
        mistake: |-
          A fuller poem may seem to call for a more learned teacher. On the historian’s account, fullness does the teacher’s work for her; it is the compressed poem that demands training.
      - text: 'Asma’u credited the hearers of the compressed poem with a greater ability to work out what it left unsaid.'
        mistake: |-
          Someone had to fill the gaps, but not the hearers. This is the “flattering alternative” that the historian refuses along with the unflattering one.
      - text: 'Asma’u was less prepared to rely on the *jajis*’ own knowledge in the case of the expansive poem.'
        correct: true
      - text: 'Asma’u considered more of the compressed poem’s subject matter safe to withhold from village learners.'
        mistake: |-
          The phrase “safely be left” suggests this, but material left out of the verse still reached learners through the teacher. Both lessons were equally thorough, so nothing extra was withheld.
    rationale: |-
      Decode the last sentence. The “conveyance” is whatever carries the poem, namely the *jaji*. So a poem equals the whole lesson minus what the teacher can be trusted to add. If two lessons are equally thorough, the fuller poem is the one for which less was entrusted to the teacher.
      When an author gives an abstract formula, replace each term with the person or thing it stands for.

  - id: cid-011
    difficulty: medium
    topic: cyanobacterial circadian clocks
    passage: |-
      Biologists once reasoned that bacteria could have no use for a daily clock: why would a cell that may divide several times a day keep track of a cycle longer than its own existence? Certain cyanobacteria, however, turn their genes on and off on a roughly 24-hour schedule even under constant light and even while dividing rapidly. When one of these cells splits, its two daughter cells do not start counting afresh. Each picks up at the hour the parent had reached, so the rhythm continues unbroken through the generations.
    stem: |-
      Which choice best states the main idea of the text?
    choices:
      - text: 'Some cyanobacteria slow their rate of division so that each cell lasts through a full daily cycle.'
        mistake: |-
          Slowing down would be one way around the biologists’ objection, but the text says that the schedule holds “even while dividing rapidly.”
      - text: 'Some cyanobacteria pass a daily rhythm from cell to cell, contrary to an earlier expectation.'
        correct: true
      - text: 'Some cyanobacteria depend on changes in light to restart their daily rhythm after dividing.'
        mistake: |-
          Light sets many biological clocks, but this rhythm persists under constant light. It also needs no restarting, since daughter cells continue the parent’s count.
      - text: 'Some cyanobacteria keep to a daily schedule, though biologists doubt that it outlasts a single cell.'
        mistake: |-
          The first half is right. The doubt, though, belongs to the past, and the text states plainly that the rhythm continues through the generations.
    rationale: |-
      “Once reasoned” signals an old view: short-lived cells shouldn’t have daily clocks. The rest of the text overturns it. Some cyanobacteria do keep a 24-hour rhythm, and they manage it because each new cell inherits the time from its parent.
      If a passage corrects an earlier belief, the main idea is the correction. Check every clause of a choice against it.

  - id: cid-012
    difficulty: easy
    topic: self-distanced speech
    passage: |-
      Can a small change in wording calm a person’s nerves? Psychologist Renee Mayfield gave volunteers five minutes to prepare a speech. She told half of them to think through their feelings using “I” and the other half to do so using their own names, as though advising a friend. The two groups spent equally long practicing and wrote speeches of similar length. Those who had used their own names, though, reported feeling less anxious when they stood up to speak.
    stem: |-
      According to the text, how did the volunteers who used their own names differ from the other volunteers?
    choices:
      - text: 'They spent more time practicing.'
        mistake: |-
          Extra practice might calm a speaker, but the text says that the two groups “spent equally long practicing,” so this wasn’t a difference.
      - text: 'They wrote noticeably longer speeches.'
        mistake: |-
          Speech length is one of the ways in which the groups were alike. Both of them wrote speeches “of similar length.”
      - text: 'They asked their friends for advice.'
        mistake: |-
          No actual friends took part. These volunteers talked to themselves “as though advising a friend,” which only describes the style of their thinking.
      - text: 'They said they were less nervous.'
        correct: true
    rationale: |-
      The text names two ways the groups were the same, practice time and speech length. Then “though” introduces the difference: the volunteers who used their own names “reported feeling less anxious.” Less anxious means less nervous.
      For an “according to the text” question, find the exact sentence, and expect the answer to restate it in slightly different words.

  - id: cid-013
    difficulty: hard
    topic: tap dance challenges
    passage: |-
      Early tap dancers had little legal recourse against imitators, but a performer seen to reproduce another’s step exactly risked derision, and so borrowers learned to alter what they took. Some scholars cite this etiquette as proof that custom can secure to originators the credit that makes invention worthwhile. Yet derision requires spectators who recognize a source, and spectators, having no register of priority to consult, assigned a step to whomever they had first seen perform it—as a rule, the dancer with the widest bookings. An obscure dancer whose step had been lifted intact by a headliner thus had a pressing reason to devise another, though hardly the reason that those scholars have in mind.
    stem: |-
      Based on the text, what was the obscure dancer’s “pressing reason” to devise another step?
    choices:
      - text: 'The sanction that was supposed to deter imitators was now liable to fall on the very person it should have protected.'
        correct: true
      - text: 'The step was now so widely performed that spectators had ceased to regard it as any one dancer’s property.'
        mistake: |-
          Overexposure is a familiar reason to retire a trick, but these spectators did assign the step an owner. The trouble is that they picked the wrong one.
      - text: 'The credit that the step had earned its originator could be sustained only by further invention.'
        mistake: |-
          Credit as a spur to invention is what the scholars have in mind. This dancer earned none, since most spectators saw the headliner perform the step first.
      - text: 'The etiquette that had failed to protect the first step would oblige the headliner to alter any later ones.'
        mistake: |-
          Borrowers altered steps only for fear of being recognized as copiers. A headliner, whom spectators would again see first, could take a second step as safely as the first.
    rationale: |-
      Join two rules. Dancers seen copying a step were derided, or mocked, and spectators thought that a step belonged to whoever they saw do it first, usually the star. An unknown who kept performing his or her own step would therefore look like the thief and suffer the mockery meant for imitators.
      When an author leaves a conclusion unstated, apply the passage’s rules to the case from the observers’ point of view.

  - id: cid-014
    difficulty: easy
    topic: 'fiction: auctioneer’s private collection'
    passage: |-
      The following text is from a short story.
      In thirty years as an auctioneer, Mrs. Lemaire had sold emeralds, racehorses, and once an entire island, so guests expected marvels in her home. They found a shelf holding a dented kettle, half a chess set, and a painting of what might have been a cow. Each had come up at one of her sales, and for each, not a single hand had risen. “I couldn’t bear the silence,” she would explain, dusting the kettle. “Somebody had to want them.”
    stem: |-
      According to the text, what do the objects on Mrs. Lemaire’s shelf have in common?
    choices:
      - text: 'They are worth much more than they appear to be.'
        mistake: |-
          Mrs. Lemaire has sold valuable things, but nothing hints that these objects are secret treasures. She keeps them because she felt sorry for them.
      - text: 'They were given to her by guests who visited her home.'
        mistake: |-
          The guests only look at the shelf and are surprised by it. Each object came from one of Mrs. Lemaire’s own sales.
      - text: 'They were accidentally damaged during her auctions.'
        mistake: |-
          The kettle is dented and the chess set is incomplete, but the story never says when that happened or that the painting is damaged.
      - text: 'They failed to attract any bids at her auctions.'
        correct: true
    rationale: |-
      The word “each” points to what the objects share: each came up at one of her sales, and “not a single hand had risen.” At an auction, people raise a hand to bid, so nobody bid on these things. Her remark that “somebody had to want them” confirms it.
      Stories often give a fact through an action. Turn the action into a plain statement before reading the choices.

  - id: cid-015
    difficulty: medium
    topic: Timbuktu manuscripts
    passage: |-
      The manuscripts preserved by families in Timbuktu, Mali, are celebrated for their treatises on law, astronomy, and medicine. Many of these works are copies of texts that also survive elsewhere in the Islamic world. What survives nowhere else is the writing around the edges. Because paper was imported and costly, owners used margins and blank leaves to note debts, births, floods, and disagreements with the author. For a historian who wants to know how people in the city actually lived and thought, an ordinary copy of a common book may therefore be irreplaceable.
    stem: |-
      Which choice best states the main idea of the text?
    choices:
      - text: 'The high cost of paper in Timbuktu limited the number of original treatises that the city’s scholars could produce.'
        mistake: |-
          The cost of paper is given to explain why owners wrote in margins. The text doesn’t connect it with how many original works were written.
      - text: 'Notes added by their owners give even Timbuktu’s copies of widely available works a unique historical value.'
        correct: true
      - text: 'Timbuktu’s manuscripts are valuable mainly because they preserve treatises that have been lost in other places.'
        mistake: |-
          Something in the manuscripts “survives nowhere else,” but it is the marginal writing. Many of the treatises themselves do exist in other places.
      - text: 'Comments in the margins of Timbuktu’s manuscripts show that local readers often distrusted imported books.'
        mistake: |-
          Disagreements with authors are just one kind of note in a list, and disagreeing isn’t general distrust. It was the paper that the text calls imported.
    rationale: |-
      The text shifts attention from the famous treatises, many of which exist elsewhere, to “the writing around the edges,” which doesn’t. Those notes record local life, and so even a common book can be “irreplaceable.”
      A closing sentence with “therefore” often states the point that the earlier details were building toward. Match that sentence, and be wary of choices built on a single detail.

  - id: cid-016
    difficulty: hard
    topic: ozone layer recovery
    passage: |-
      Ozone in the upper stratosphere has been increasing since about 2000, as would be expected given international restrictions on the chlorine-bearing compounds that destroy it. The increase cannot simply be read as a measure of those restrictions’ success, however. Carbon dioxide, though it warms the lower atmosphere, cools the stratosphere, and at upper-stratospheric altitudes cooling slows the reactions that consume ozone. (The relationship is otherwise in the lower stratosphere over Antarctica, where extreme cold produces clouds on whose surfaces chlorine is converted to its destructive forms.) Since carbon dioxide has been accumulating throughout the period of chlorine’s decline, apportioning credit requires models in which each can be varied separately.
    stem: |-
      According to the text, why is the increase in upper-stratospheric ozone an imperfect measure of the restrictions’ success?
    choices:
      - text: 'Cooling caused by carbon dioxide has offset some of the gain that the restrictions would otherwise have produced.'
        mistake: |-
          You may expect carbon dioxide to do harm, but at these altitudes its cooling slows ozone loss. It adds to the gain instead of offsetting it.
      - text: 'A concurrent change in the atmosphere would be expected to raise ozone levels there even without the restrictions.'
        correct: true
      - text: 'Clouds that form in extreme cold continue to make chlorine destructive there even as the amount of chlorine declines.'
        mistake: |-
          Those clouds are real, but the parenthesis places them in the lower stratosphere over Antarctica. The question concerns the upper stratosphere, where cold helps ozone.
      - text: 'The accumulation of carbon dioxide may be responsible for part of the decline in chlorine credited to the restrictions.'
        mistake: |-
          The two trends occurred together, but the text never says that one caused the other. What they share credit for is the rise in ozone.
    rationale: |-
      Trace the chain: carbon dioxide cools the upper stratosphere, cooling slows the reactions that consume ozone, and so ozone rises. Carbon dioxide was building up during the same years that chlorine was falling. Two causes were pushing ozone upward at once, and the restrictions can’t claim the whole increase.
      When a text describes opposite effects in different places, note which place the question asks about.

  - id: cid-017
    difficulty: easy
    topic: 'fiction: lodger who never unpacks'
    passage: |-
      The following text is from a short story.
      Mr. Baran had taken the upstairs room for two weeks, and that was six years ago. He had since repaired the porch, planted pear trees, and learned the birthday of every child on the street. Still, his shirts stayed folded in the open suitcase at the foot of his bed. When his landlady offered, as she did each spring, to have a wardrobe carried up, he thanked her warmly. It would be a waste of trouble, he said, since he would be moving on any day now.
    stem: |-
      According to the text, what reason does Mr. Baran give for turning down the wardrobe?
    choices:
      - text: 'He owns too few shirts to fill it.'
        mistake: |-
          His shirts do fit in a suitcase, so this might be true. However, he says nothing to his landlady about how much clothing he has.
      - text: 'He plans to build one himself.'
        mistake: |-
          Repairing the porch shows that Mr. Baran is handy, but he never mentions making furniture. His reply is about his plans to move.
      - text: 'He thinks his room is too small for it.'
        mistake: |-
          He calls carrying up the wardrobe “a waste of trouble,” but not because of space. The size of the room is never described.
      - text: 'He expects to be leaving soon.'
        correct: true
    rationale: |-
      The question asks what Mr. Baran says, so go to his reply in the final sentence. The wardrobe would be a waste of trouble “since he would be moving on any day now.” After six years you may not believe him, but that is the reason he gives.
      Words such as “since” and “because” lead you straight to a character’s stated reason.

  - id: cid-018
    difficulty: hard
    topic: periodical cicada cycles
    passage: |-
      Periodical cicadas emerge en masse every 13 or 17 years, both prime numbers. One explanation holds that prime cycles rarely coincide with the shorter population cycles of predators. Another holds that they rarely coincide with those of other cicadas, whose interbreeding with them would yield offspring that emerge in off years, too few to survive. Mathematical models built on either premise readily generate prime cycles, and each camp has claimed such results as vindication. But the two accounts exploit the same arithmetic—primes share no factors with smaller cycles—so the models could hardly have turned out otherwise. Whether suitably cyclical predators or ill-timed hybrids ever existed is a matter on which they are silent.
    stem: |-
      Which choice best states the main idea of the text?
    choices:
      - text: 'Models’ success in producing prime cycles does little to establish which proposed cause, if either, actually shaped the cicadas.'
        correct: true
      - text: 'Models’ success in producing prime cycles from two different premises suggests that predation and interbreeding acted on the cicadas together.'
        mistake: |-
          Two successful models may seem to confirm two causes. The author argues that they confirm neither, because the arithmetic guaranteed their success in advance.
      - text: 'Two explanations of the cicadas’ prime cycles are doubtful because the models supporting them share a mistaken mathematical assumption.'
        mistake: |-
          The accounts do share their arithmetic, but the author treats it as correct. The trouble is that correct arithmetic can’t show what happened in nature.
      - text: 'Two explanations of the cicadas’ prime cycles that are treated as rivals in fact attribute those cycles to the same biological threat.'
        mistake: |-
          What the explanations have in common is mathematical. Their biological threats remain different: predators in one case and interbreeding in the other.
    rationale: |-
      Both camps point to models that produce primes. The author objects that the models “could hardly have turned out otherwise,” since both rest on the same fact about prime numbers. They can’t tell us whether the predators or the hybrids ever existed, so they don’t identify the real cause.
      After two competing views, look for the author’s own verdict. It may concern the evidence and favor neither side.

  - id: cid-019
    difficulty: medium
    topic: Suzhou garden design
    passage: |-
      The classical gardens of Suzhou, China, were built as private retreats, often on cramped city lots. A designer hoping to make such a site feel large might be expected to clear it and open up the longest possible view. Suzhou’s designers did the reverse, dividing their sites with walls, rockeries, and zigzagging corridors. A visitor who can see every boundary at once knows exactly how small a place is. One who glimpses bamboo through a latticed window, with no way to tell how far the grove extends, tends to imagine more garden than there is.
    stem: |-
      According to the text, how do the divisions in Suzhou’s gardens affect visitors?
    choices:
      - text: 'They keep visitors from judging a garden’s true extent.'
        correct: true
      - text: 'They direct visitors’ attention toward a garden’s longest view.'
        mistake: |-
          Opening a long view is what a designer “might be expected” to do. The next sentence says that Suzhou’s designers “did the reverse.”
      - text: 'They help visitors forget the noise of the surrounding city.'
        mistake: |-
          The gardens were urban retreats, so this sounds sensible. Yet the text never mentions noise; it explains the walls by their effect on apparent size.
      - text: 'They make visitors more aware of where a garden’s boundaries lie.'
        mistake: |-
          Walls usually mark boundaries, but these interior walls hide the outer ones. It is the visitor to an undivided site who sees every boundary.
    rationale: |-
      The last two sentences compare two visitors. One sees the whole site and knows how small it is. The other, whose view is interrupted, has “no way to tell” how far things extend and imagines more. The divisions work by hiding the garden’s real size.
      An author may explain an effect through an example without naming it. Ask what general point the example makes.

  - id: cid-020
    difficulty: hard
    topic: bottle deposit programs
    passage: |-
      Under a bottle deposit program, shoppers pay a surcharge that is refunded when they return the container. Some programs have no income but the deposits that go unclaimed, and few expenses but a fixed fee paid to processors for each container that comes back. Economist Marta Puig describes one such program that doubled its deposit and found, the number of beverages sold having held steady, that its income was just what it had been before. Legislators, who had been promised both an environmental and a fiscal dividend, took the unmoved figure to mean that the measure had been inert in both respects. Puig maintains that the figure, rightly understood, is enough to refute them.
    stem: |-
      Based on the text, Puig would most likely say that doubling the deposit had which result?
    choices:
      - text: 'It furthered the program’s environmental purpose while eroding the program’s financial position.'
        correct: true
      - text: 'It left shoppers’ habits much as they were while making each discarded container more lucrative for the program.'
        mistake: |-
          Each discarded container did bring in twice as much. But if habits hadn’t changed, the program’s income would have doubled instead of staying level.
      - text: 'It furthered the program’s environmental purpose without making the program any better or worse off financially.'
        mistake: |-
          Level income makes this tempting, but income is only half of a budget. More containers came back, and the program had to pay a fee on each one.
      - text: 'It improved the program’s financial position by reducing the number of containers for which the program had to pay.'
        mistake: |-
          What fell was the number of unreturned containers, which cost the program nothing. Fees are paid on returned containers, and there were more of those.
    rationale: |-
      Each unclaimed deposit was worth twice as much, yet income didn’t change, so only half as many containers went unreturned. With sales steady, more must have come back: an environmental gain. But each returned container costs a fee, so expenses rose while income stood still. The legislators were wrong in both respects.
      When a total stays level although one of its factors has changed, ask what else must have moved.

  - id: cid-021
    difficulty: easy
    topic: Antikythera mechanism
    passage: |-
      In 1901, divers exploring an ancient shipwreck near the Greek island of Antikythera brought up a corroded lump of bronze and wood. It attracted little notice beside the statues found with it. X-ray images eventually revealed that its fragments contain about thirty interlocking gears, which once turned pointers to track the Moon and predict eclipses. The device is more than two thousand years old, yet no other known machine of such complexity appears until over a thousand years later.
    stem: |-
      Which choice best states the main idea of the text?
    choices:
      - text: 'X-ray images have helped experts repair statues recovered from an ancient shipwreck.'
        mistake: |-
          The X-rays were used on the bronze device. The statues are mentioned only because they drew attention away from it at first.
      - text: 'Ancient Greek sailors commonly used geared machines to find their way at sea.'
        mistake: |-
          Being found on a ship doesn’t make the device a navigation tool, and the text stresses how unusual it was, not how common.
      - text: 'An unimpressive-looking find proved to be a remarkably advanced ancient machine.'
        correct: true
      - text: 'An ancient device is too badly corroded for anyone to determine its purpose.'
        mistake: |-
          The device is corroded, but its purpose has been worked out. The text says that it tracked the Moon and predicted eclipses.
    rationale: |-
      The object starts out as “a corroded lump” that few people noticed. By the end of the text, it is a geared machine unmatched for over a thousand years. The main idea is that surprising change in how the object was understood.
      Comparing a passage’s first sentence with its last is a quick way to see what the whole passage has shown.

  - id: cid-022
    difficulty: medium
    topic: Fresnel lenses
    passage: |-
      A conventional lens large enough to gather a lighthouse lamp’s rays into one beam would be enormously heavy, and its thick center would absorb much of the light. In the 1820s, Augustin Fresnel built an alternative. Light changes direction where it enters and leaves a lens; in between, it simply travels straight. Fresnel therefore kept the angles of the curved surface but collapsed that surface into a series of thin concentric rings, discarding most of the interior. The steps between rings blur images, a defect of no consequence to a sailor looking for a light.
    stem: |-
      Based on the text, why could Fresnel’s lens direct light effectively despite containing less glass than a conventional lens?
    choices:
      - text: 'The steps between its rings captured rays that a smooth surface would miss.'
        mistake: |-
          The only effect that the text assigns to the steps is blurring. They are a harmless defect and aren’t said to collect extra light.
      - text: 'The glass that was eliminated was not the part that bends light.'
        correct: true
      - text: 'The angles of its surface were steeper than those of a conventional lens.'
        mistake: |-
          Steeper angles might seem a way to make up for missing glass, but the text says that Fresnel “kept the angles” of the curved surface.
      - text: 'The thick glass at its center did most of the work of forming the beam.'
        mistake: |-
          A thick center belongs to the conventional lens, where it wastes light by absorbing it. Fresnel’s design got rid of that bulk.
    rationale: |-
      Light bends only “where it enters and leaves a lens,” that is, at the surfaces. Inside, it goes straight. Fresnel kept the surface angles and threw away most of the interior, so he lost nothing that was steering the light.
      When you see “therefore” in a description of an invention, look at the sentence before it for the principle that makes the invention work.

  - id: cid-023
    difficulty: hard
    topic: tiger moth clicks
    passage: |-
      Some tiger moths click ultrasonically when bats attack. The clicks might startle bats, in which case the protection they afford should wane with exposure; advertise toxicity, in which case it should develop only as bats come to associate the sound with a foul taste; or disrupt echolocation, in which case experience should be immaterial. Biologist Tomás Fonseca found that captive-reared bats, new to clicking prey, captured about a third of the moths of one species on each of eight successive nights, and he concluded that the clicks disrupt echolocation. A colleague, noting that the bats spat out what they caught, objects that the conclusion follows only if the clicks are presumed to work in just one way.
    stem: |-
      Based on the text, the colleague most likely thinks that Fonseca’s result could have arisen in which way?
    choices:
      - text: 'As the bats were growing accustomed to hearing the sound, they were also acquiring a reason to take it seriously.'
        correct: true
      - text: 'As the bats were being disoriented by the sound, they were also learning that the moths were not worth pursuing.'
        mistake: |-
          This combines two functions and uses the foul taste, but it predicts the wrong pattern. Steady disruption plus a growing aversion would make captures fall from night to night.
      - text: 'As the bats were ceasing to be alarmed by the sound, they were also discovering that its warning was empty.'
        mistake: |-
          Both changes would make the bats bolder, so captures would rise. The warning wasn’t empty, either: the bats spat out the moths that they caught.
      - text: 'As the bats’ initial distaste for the moths was wearing off, they were also becoming more easily unsettled by the sound.'
        mistake: |-
          Two opposed trends could cancel, but each of these runs backward. According to the text, startle fades with exposure, while avoidance of a foul taste has to be learned.
    rationale: |-
      Fonseca reads a steady capture rate as a sign that experience doesn’t matter. The colleague suspects that the clicks work in two ways at once, and the spitting shows that a warning is possible. A startle effect that fades and a learned warning that grows could add up to steady protection with no disruption at all.
      Write down the trend that each hypothesis predicts, then see which combination produces the observed result.

  - id: cid-024
    difficulty: medium
    topic: 'poem: river under a street'
    passage: |-
      The following text is from a poem.
      > They bricked the river over long ago
      > And struck its name from all the city’s maps.
      > Yet ask why Market Street, so straight elsewhere,
      > Should swerve for nothing by the baker’s door;
      > Ask why the cellars on one side are damp,
      > Or why the fog lies down along that curb.
      > We hurry, late for work, around the bend,
      > Ten thousand of us, thinking that we choose,
      > And every morning go the water’s way.
    stem: |-
      Which choice best states the main idea of the text?
    choices:
      - text: 'A city’s residents have come to regret the decision to cover a river.'
        mistake: |-
          Damp cellars could be a cause for regret, but the residents show no such feeling. They hurry along without thinking of the river at all.
      - text: 'A buried river will probably one day break through the streets built above it.'
        mistake: |-
          The river has power in the poem, but it is a quiet influence in the present. No line predicts a flood or any future event.
      - text: 'A city’s residents honor a lost river by choosing to walk along its old course.'
        mistake: |-
          People do follow the river’s course, though not on purpose. “Thinking that we choose” suggests they don’t realize what has set their route.
      - text: 'A hidden river continues to shape a city in ways that residents overlook.'
        correct: true
    rationale: |-
      The river has been covered and erased from maps, “yet” it still explains the bend in the street, the damp cellars, and the fog. In the last lines, people believe they pick their own route while they really “go the water’s way.” The river influences them without their noticing.
      Stay with feelings and events that the lines actually contain, even if you can imagine others.

  - id: cid-025
    difficulty: easy
    topic: comics panel gutters
    passage: |-
      The blank strip between two panels of a comic is called the gutter. Although nothing is drawn there, a good deal happens in it. Suppose one panel shows a child winding up to throw a baseball and the next shows a shattered window. The artist hasn’t pictured the ball in flight, but readers supply that event from their own imaginations. Cartoonists count on this habit, which lets them tell a long story with only a few images.
    stem: |-
      According to the text, what do readers do when they move across a gutter?
    choices:
      - text: 'They mentally fill in action that the artist hasn’t shown.'
        correct: true
      - text: 'They search the space for small drawn clues.'
        mistake: |-
          “A good deal happens” in the gutter, but only in the reader’s mind. The text says that the strip is blank and nothing is drawn there.
      - text: 'They assume that a new story is about to begin.'
        mistake: |-
          A gap can look like a break, but in the example readers join the throw and the broken window into one continuous story.
      - text: 'They look back to check the details of the first panel.'
        mistake: |-
          Some readers may do this, but the text doesn’t mention it. The only habit it describes is imagining what happened between the pictures.
    rationale: |-
      The baseball example shows what happens at a gutter. The ball’s flight is never drawn, yet “readers supply that event from their own imaginations.” In other words, they fill in the missing action themselves.
      Choose the answer that you can back up with a specific phrase from the text, even when another choice describes something a real reader might do.
