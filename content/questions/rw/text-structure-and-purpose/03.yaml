subskill: Text Structure and Purpose
questions:
  - id: tsp-051
    difficulty: easy
    topic: Hokusai's Prussian blue
    passage: |-
      In the early 1830s, Japanese artist Katsushika Hokusai made extensive use of an imported pigment called Prussian blue in his print series *Thirty-Six Views of Mount Fuji*. <u>Japanese printmakers had previously depended on plant-based blues, which tended either to look muted on paper or to fade quickly.</u> Prussian blue, on the other hand, was both intense and long-lasting. With it, Hokusai could fill his landscapes with deep seas and glowing skies, and buyers responded enthusiastically.
    stem: |-
      Which choice best describes the function of the underlined sentence in the text as a whole?
    choices:
      - text: 'It explains why some printmakers were unwilling to try the pigment that Hokusai used.'
        mistake: |-
          Other printmakers are mentioned, but the sentence tells you what they used before Prussian blue. It doesn’t say that any of them resisted the new pigment.
      - text: 'It describes the process by which the pigment in Hokusai’s landscapes was made from plants.'
        mistake: |-
          This mixes up the two kinds of blue. The plant-based colors are the older ones, and the text gives no process for making any pigment.
      - text: 'It identifies drawbacks of older materials that the imported pigment did not share.'
        correct: true
      - text: 'It notes a flaw in Hokusai’s prints that buyers were prepared to overlook.'
        mistake: |-
          Dullness and fading are flaws, but they belong to the earlier blues. Hokusai’s buyers were responding to color that the text calls intense and long-lasting.
    rationale: |-
      The underlined sentence lists two problems with plant-based blues: they looked muted or they faded. The next sentence, signaled by “on the other hand,” says that Prussian blue was intense and long-lasting. The old problems show what made the new pigment valuable.
      To find a sentence’s job, check how the sentence after it responds.
  - id: tsp-052
    difficulty: hard
    topic: 'fiction: a disputed pear tree'
    passage: |-
      The following text is from a short story.
      For nineteen years Mrs. Balogh and Mr. Wakefield had each claimed the pear tree on the boundary, and every September they exchanged letters about it, hers running to several pages, his much revised. At last a surveyor, engaged by her well-meaning nephew, established that the trunk stood wholly on her land. She thanked the nephew and put the report in a drawer. <u>The man had worked, she recalled, on a rather windy day, and with instruments that one had only his word for.</u> It would be hardly fair to trouble Mr. Wakefield with anything so doubtful. On the first of September she filled her pen as usual.
    stem: |-
      Which choice best describes the function of the underlined sentence in the text as a whole?
    choices:
      - text: 'It lists the objections that Mrs. Balogh expects her neighbor to raise, explaining why she delays announcing her victory until she can answer them.'
        mistake: |-
          A losing neighbor might well raise these objections, but “she recalled” makes them her own. Nor does she seek better proof; she simply resumes the yearly letters.
      - text: 'It conveys Mrs. Balogh’s effort to discredit a finding that threatens her claim, showing how unwilling she is to yield to her neighbor.'
        mistake: |-
          People usually attack a report that goes against them, so this feels natural. But the surveyor placed the trunk on her land, which confirms her claim.
      - text: 'It discloses shortcomings in the surveyor’s work, establishing that Mrs. Balogh cares more about treating her neighbor justly than about prevailing over him.'
        mistake: |-
          This takes her talk of fairness at face value. Wind and unverified instruments are flimsy complaints that she thinks up afterward; the story shows nothing actually wrong with the survey.
      - text: 'It presents Mrs. Balogh’s pretext for discounting a result in her favor, suggesting that the quarrel matters more to her than its object does.'
        correct: true
    rationale: |-
      The survey gives Mrs. Balogh the tree, yet she hides the report and finds feeble reasons to doubt it. Why would a winner do that? The long letters and the pen filled “as usual” supply the answer: winning would end an exchange she enjoys. Her doubts are an excuse to continue.
      When a narrator relays a character’s reasoning, test it against what the character does.
  - id: tsp-053
    difficulty: easy
    topic: ion thrusters
    passage: |-
      An ion thruster moves a spacecraft by using electricity to shoot charged atoms out of the engine at very high speed. The resulting push is tiny, roughly equal to the weight of a sheet of paper resting on a hand. But because the thruster uses fuel so sparingly, it can run for years, gradually building up great speed. NASA’s Dawn spacecraft showed what this makes possible. Propelled by ion thrusters, it orbited the asteroid Vesta and then traveled on to orbit the dwarf planet Ceres.
    stem: |-
      Which choice best describes the overall structure of the text?
    choices:
      - text: 'It explains how a technology works, notes a weakness and a strength of it, and then gives an example of its use.'
        correct: true
      - text: 'It introduces a technology, identifies a weakness of it, and then describes the technology that replaced it.'
        mistake: |-
          The tiny push is a weakness, but nothing replaces the ion thruster. Dawn is a spacecraft that relied on such thrusters, not a newer kind of engine.
      - text: 'It states the goal of a mission, describes an obstacle to that goal, and then explains how engineers removed the obstacle.'
        mistake: |-
          A mission appears only in the last two sentences. The text opens with how an engine works, and no engineers are shown solving a problem for Dawn.
      - text: 'It describes a technology, summarizes a disagreement about its value, and then predicts how it will be used on future missions.'
        mistake: |-
          “But” may sound like the start of a debate, yet it just turns from a drawback to a benefit. Dawn’s journey is also in the past, not predicted.
    rationale: |-
      Label each part as you read. The first sentence tells how an ion thruster works. The second gives a weakness, its tiny push, and the third gives a strength, its ability to run for years. The last two offer Dawn as an example.
      The right description has to match all of your labels in the same order.
  - id: tsp-054
    difficulty: medium
    topic: ginkgo longevity
    passage: |-
      Ginkgo trees can live for more than a thousand years. Like most trees, they add narrower rings as they age, a slowdown that might be taken for the onset of decline. Yet comparisons of young ginkgoes with centuries-old ones have found that the old trees photosynthesize about as efficiently and produce seeds that sprout about as readily. Moreover, in the layer of tissue that generates new wood, genes involved in resisting disease remain highly active. When an ancient ginkgo finally dies, the cause may be less a matter of internal deterioration than of fire, storm, or drought.
    stem: |-
      Which choice best states the main purpose of the text?
    choices:
      - text: 'To explain how a slowdown in growth enables old ginkgoes to devote more resources to resisting disease'
        mistake: |-
          Slower growth and disease resistance both appear, and a trade-off sounds scientific. The text, however, never says that one of them makes the other possible.
      - text: 'To argue that ginkgoes become more vulnerable to environmental hazards as they get older'
        mistake: |-
          Fire, storm, and drought are named as things that may eventually kill a healthy tree. Nothing indicates that old ginkgoes withstand them less well than young ones.
      - text: 'To present evidence that ginkgoes lose little of their vigor even after centuries of growth'
        correct: true
      - text: 'To question whether the width of rings is a reliable means of estimating a ginkgo’s age'
        mistake: |-
          The text doubts that narrow rings signal failing health. It accepts that rings narrow with age and never discusses how a tree’s age is estimated.
    rationale: |-
      Narrower rings might suggest decline, but “yet” turns the text against that idea. Three findings follow: old ginkgoes photosynthesize well, make good seeds, and keep their defenses active. The ending adds that outside forces may be what kills them. All of this supports the idea that the trees stay vigorous.
      Ask what single point the pieces of evidence have in common.
  - id: tsp-055
    difficulty: hard
    topic: land value taxes
    passage: |-
      Advocates of taxing land rather than the buildings on it commonly make two promises: that the tax, unlike one on construction, will discourage nothing, since the quantity of land is fixed; and that it will goad owners of vacant lots into building. But the first promise rests on the fact that an owner’s bill is the same whatever the owner does, and a charge that is indifferent to conduct leaves the most profitable use of a lot exactly what it was. If building does increase where the tax is adopted, the credit may belong to the levy on construction that it displaces—a reason to make the exchange, certainly, though not quite the one advertised.
    stem: |-
      Which choice best states the main purpose of the text?
    choices:
      - text: 'To caution against adopting a policy by showing that the two benefits its supporters promise cannot both be realized'
        mistake: |-
          The author does find the promises in conflict but doesn’t oppose the tax. The ending says that more building would “certainly” be a reason to make the exchange.
      - text: 'To argue that the logic behind one claim for a policy undercuts another, while allowing that the policy may have the desired result'
        correct: true
      - text: 'To suggest that a policy’s success in spurring development casts doubt on its supporters’ claim that it leaves owners’ incentives unchanged'
        mistake: |-
          This runs the argument backward. The author accepts that the tax leaves incentives unchanged and uses that point to doubt that the tax itself spurs development.
      - text: 'To contend that an outcome commonly credited to a policy would probably have occurred even if the existing arrangement had been retained'
        mistake: |-
          The author does reassign the credit, but to the removal of the construction tax. Retaining the existing arrangement would keep that tax, so the extra building wouldn’t be expected.
    rationale: |-
      The first promise holds because the bill never changes with the owner’s behavior. But a tax that changes no incentives can’t push anyone to build, so the first promise undermines the second. Still, the author grants that building may rise, because the old tax on construction disappears.
      Separate an attack on an argument from an attack on its conclusion. Here the advocates may be right for the wrong reason.
  - id: tsp-056
    difficulty: easy
    topic: Blombos Cave ochre
    passage: |-
      At Blombos Cave in South Africa, archaeologists have found pieces of ochre, a soft reddish rock, that were marked by people about 75,000 years ago. Ancient people often scraped ochre to make colored powder, so scratches alone might mean little. These marks, though, appear to be a deliberate design. <u>On one piece, the surface was first ground flat and then cut with a row of evenly crossing lines, framed by long strokes above and below.</u> Such objects suggest that people were creating abstract patterns far earlier than was once believed.
    stem: |-
      Which choice best describes the function of the underlined sentence in the text as a whole?
    choices:
      - text: 'It outlines the steps that ancient people followed to make colored powder.'
        mistake: |-
          Grinding and cutting sound like ways to get powder, but the text brings up these steps to show that the marks were more than leftover scratches.
      - text: 'It explains how archaeologists determined the age of an object.'
        mistake: |-
          The age of the ochre is stated in the first sentence, with no method given. The underlined sentence covers only how one piece was marked.
      - text: 'It gives details that support the claim that the marks were made as a design.'
        correct: true
      - text: 'It describes an exception to the pattern seen on the other objects.'
        mistake: |-
          “On one piece” singles out an example rather than an exception. The following words, “such objects,” group this piece together with the rest.
    rationale: |-
      Just before the underlined sentence, the text claims that the marks “appear to be a deliberate design.” A flattened surface, evenly crossing lines, and a frame are all signs of planning, so the sentence backs up that claim.
      A specific description that comes right after a general claim is usually there as evidence for it.
  - id: tsp-057
    difficulty: hard
    topic: teosinte domestication
    passage: |-
      When maize is crossed with its wild ancestor, teosinte, ears resembling one parent’s or the other’s reappear in later generations often enough to imply that only about five regions of the genome govern the essential differences. Some have inferred that domestication was correspondingly swift; others, citing excavated cobs that enlarge by small increments over millennia, that it was protracted. <u>The oldest of those cobs, though shorter than a finger, already bore exposed kernels on an axis that did not shatter, and by such criteria would be scored as maize in any cross.</u> The second group, it seems, has been timing a career rather than a birth. The first, for its part, has a count of the steps and no record of the intervals between them.
    stem: |-
      Which choice best describes the function of the underlined sentence in the text as a whole?
    choices:
      - text: 'It indicates that the traits defining maize arose in quick succession, thereby settling the dispute in favor of the first group.'
        mistake: |-
          “Already” sounds like speed, but the cobs show only that the traits had appeared by then. The last sentence says that the first group has no record of the timing either.
      - text: 'It exposes a looseness in the criteria applied in the crosses, thereby explaining why the first group underestimated the time required.'
        mistake: |-
          Counting a tiny cob as maize may seem lax, but the author adopts that standard and turns it against the second group. Nobody is shown to have underestimated anything.
      - text: 'It gives a reason to think that the change documented by the second group is not the one whose duration is in dispute.'
        correct: true
      - text: 'It identifies a point of agreement between the two groups’ evidence, thereby allowing the duration in dispute to be estimated more closely.'
        mistake: |-
          The sentence does connect the cobs with the crosses, but no better estimate results. The text ends with neither kind of evidence able to say how long domestication took.
    rationale: |-
      The dispute is over how long teosinte took to become maize. The second group points to slowly growing cobs, but the underlined sentence says that even the oldest were already maize. Those cobs record the crop’s later improvement (its “career”), not its origin (its “birth”). The first group can’t time the origin either.
      Disqualifying one side’s evidence doesn’t prove the other side right.
  - id: tsp-058
    difficulty: medium
    topic: 'poem: empty swimming pool'
    passage: |-
      The following text is from a poem.
      > They’ve drained the pool. Brown leaves collect
      > along the lanes; the ladder ends in air.
      > I climb down in my coat and walk the slope
      > to where the painted number says *twelve feet*.
      > All one July I tried to touch this drain,
      > ears aching, lungs on fire, and each time turned
      > and clawed back to the light. Now here it is,
      > a saucer’s width of rust beneath my shoe.
      > I wait to feel that I have won. I think
      > it was the water I had wanted to beat.
    stem: |-
      Which choice best describes the overall structure of the text?
    choices:
      - text: 'The speaker describes a neglected place, remembers a triumph that occurred there, and then regrets being unable to repeat it.'
        mistake: |-
          The July memory is one of repeated failure: the speaker turned back “each time.” There was no earlier triumph to repeat.
      - text: 'The speaker recounts a childhood struggle, explains a decision to give it up, and then celebrates having succeeded at last.'
        mistake: |-
          The speaker does reach the drain, but “I wait to feel that I have won” shows that no celebration comes. The poem also opens in the present.
      - text: 'The speaker explores an altered place, recalls a frightening experience there, and then resolves to face that experience again.'
        mistake: |-
          Burning lungs may suggest fear, and “wanted to beat” may sound determined. But the last lines look back at an old wish; they make no plan to dive again.
      - text: 'The speaker enters an altered place, recalls a goal once pursued there, and then reflects on why reaching it now is unsatisfying.'
        correct: true
    rationale: |-
      The first four lines take the speaker into a drained pool. “All one July” begins a memory of failing to reach the drain. “Now” returns to the present, where standing on the drain brings no sense of victory, because the real challenge was the water.
      In a poem, time words often mark the places where one section ends and another begins.
  - id: tsp-059
    difficulty: hard
    topic: ghazal couplets
    passage: |-
      Each couplet of a ghazal is complete in itself: one may address a lover, the next mock a preacher. Critics accustomed to poems that develop an argument have sometimes faulted the form as incoherent, and its defenders have often replied by tracing a concealed theme through the couplets of a given poem. <u>Yet singers of ghazals have long omitted and reordered couplets at will, before discerning audiences who feel that nothing has been damaged.</u> The defenders, it seems, have conceded too much. What such listeners relish is not a thought unfolding but the ingenuity with which each new couplet, from however remote a starting point, arrives at the same rhyme and refrain.
    stem: |-
      Which choice best describes the function of the underlined sentence in the text as a whole?
    choices:
      - text: 'It cites a practice that calls into question an assumption on which both the form’s critics and its defenders rely.'
        correct: true
      - text: 'It offers evidence that the fault critics find in the form is more serious than its defenders have admitted.'
        mistake: |-
          Shuffled couplets do suggest that there is no continuous thread, but the author doesn’t count that as a fault. Expert audiences feel that “nothing has been damaged.”
      - text: 'It describes a custom that explains why the themes defenders have identified are hard for critics to detect.'
        mistake: |-
          Reordering could hide a theme, but that reading assumes the defenders are right. The author goes on to say that listeners aren’t following an unfolding thought at all.
      - text: 'It acknowledges a fact that the form’s defenders have been compelled to concede in their dispute with critics.'
        mistake: |-
          This borrows “conceded” from the next sentence. What the defenders gave away is the idea that a poem needs a connecting theme; the singers’ habit is the author’s own evidence.
    rationale: |-
      Critics say that ghazals lack a connecting thread, and defenders say that the thread is hidden. Both assume that a good poem needs one. If singers can drop and shuffle couplets without bothering expert listeners, that assumption is doubtful, which is why the defenders “have conceded too much.”
      When two sides argue, look for what they both take for granted. An author may be challenging exactly that.
  - id: tsp-060
    difficulty: easy
    topic: gravitational lensing
    passage: |-
      Some galaxies are so far away that even the most powerful telescopes can barely detect them. Fortunately, nature sometimes lends a hand. When a massive cluster of galaxies lies between Earth and a more distant galaxy, the cluster’s gravity bends the distant galaxy’s light, much as a magnifying glass would. This effect, called gravitational lensing, can make the faraway galaxy appear many times brighter. By aiming telescopes at such clusters, astronomers have been able to examine galaxies that they would otherwise have missed.
    stem: |-
      Which choice best states the main purpose of the text?
    choices:
      - text: 'To explain how a natural effect helps astronomers study distant galaxies'
        correct: true
      - text: 'To describe a recent improvement in the lenses used in powerful telescopes'
        mistake: |-
          The word “lensing” suggests equipment, but the lens here is the gravity of a galaxy cluster. The telescopes themselves haven’t been changed.
      - text: 'To show how gravity causes galaxies to gather into massive clusters'
        mistake: |-
          Gravity and clusters are both discussed, but the text is about what a cluster does to passing light. It doesn’t tell how clusters form.
      - text: 'To warn that galaxy clusters can block astronomers’ view of faraway objects'
        mistake: |-
          You might expect something in the way to block the view. The text says the opposite: a cluster can make the galaxy behind it look brighter.
    rationale: |-
      The text starts with a problem: distant galaxies are hard to see. It then explains that a cluster’s gravity can magnify their light, and it ends with astronomers using that effect to examine them. Every sentence helps show how nature “lends a hand.”
      A main purpose should cover the beginning, middle, and end of the text.
  - id: tsp-061
    difficulty: medium
    topic: purchasing power parity
    passage: |-
      According to the theory of purchasing power parity, a product should cost about the same everywhere once prices are converted into a common currency. If it did not, traders would buy it where it was cheap and sell it where it was expensive until the gap closed. The prices of gold and crude oil behave much as the theory predicts. <u>No one, however, can buy a haircut in Hanoi and resell it in Zurich.</u> Since local services account for much of what households spend, the overall cost of living can differ sharply between countries for decades.
    stem: |-
      Which choice best describes the function of the underlined sentence in the text as a whole?
    choices:
      - text: 'It identifies a purchase whose price varies less between countries than the theory predicts.'
        mistake: |-
          This reverses the point. The theory predicts almost no variation, and haircuts can vary more than that because traders have no way to close the gap.
      - text: 'It suggests that the evidence previously cited in support of the theory has been misinterpreted.'
        mistake: |-
          “However” introduces a different kind of purchase. It takes nothing back about gold and oil, which still behave as the theory predicts.
      - text: 'It illustrates a consequence of the long-lasting differences in countries’ costs of living.'
        mistake: |-
          Cause and effect are swapped here. The impossibility of reselling services helps produce the differences in living costs; it doesn’t result from them.
      - text: 'It gives a case in which the process that the theory depends on cannot operate.'
        correct: true
    rationale: |-
      The theory works only because traders buy cheap and sell high until prices match. A haircut can’t be shipped and resold, so that process never starts. The last sentence then extends the point to local services generally.
      When a text offers an odd, concrete example, ask which earlier idea it is testing. Here it is the role of traders.
  - id: tsp-062
    difficulty: hard
    topic: Francis Kéré's schools
    passage: |-
      The clay-block school that Francis Kéré completed in Gando, Burkina Faso, in 2001 is often held up as a model for other villages, its walls having come from local soil and labor. A skeptic might answer that the scarce ingredient was Kéré. Residents who had watched clay erode in the rains were wary of it, and it took a son of the village, returned with the prestige of European training, to persuade them that the material, stabilized and well roofed, would last; few villages have such a person to call on. All this may be granted. But personal credit is needed in proportion as a claim must be taken on trust, and Kéré was vouching for walls that no one could yet go and inspect. They have now stood through more than twenty rainy seasons.
    stem: |-
      Which choice best states the main purpose of the text?
    choices:
      - text: 'To argue that a project’s durability shows its success to have depended less on its architect’s standing than a skeptic might suppose'
        mistake: |-
          The author is answering the skeptic, but not on this point. “All this may be granted” accepts that the Gando school could not have been built without Kéré’s standing.
      - text: 'To defend a project’s value as a model on the grounds that its success has given its architect the standing to win over other communities'
        mistake: |-
          The author does defend the model, but this answer would leave Kéré as the scarce ingredient. Walls that anyone can inspect reduce the need for anybody’s personal credit.
      - text: 'To concede that a project is unlikely to be emulated while maintaining that time has vindicated the trust placed in its architect'
        mistake: |-
          The walls have justified that trust, but the author grants only the skeptic’s facts. The sentence beginning “But” resists the conclusion that other villages can’t follow.
      - text: 'To suggest that a circumstance without which a project could not have proceeded may, owing to that project, be dispensable elsewhere'
        correct: true
    rationale: |-
      The skeptic says that other villages can’t copy the school because they lack a trusted persuader. The author agrees that Gando needed one, then notes that trust is required only when proof is missing. The standing walls now supply proof. The unstated conclusion is that the next village may not need a Kéré.
      When a text ends on a bare fact, combine it with the principle just before it.
  - id: tsp-063
    difficulty: medium
    topic: sloth fur algae
    passage: |-
      The hairs of three-toed sloths are lined with cracks that hold rainwater, and green algae flourish there. The resulting tint is usually said to conceal the animals from eagles. Some biologists suspect that the algae are also a food: they are rich in fats, which the sloths’ diet of leaves supplies poorly, and traces of them have turned up in sloths’ stomachs. Sloths, though, are seldom if ever seen licking their fur, and a few cells swallowed by accident would leave such traces just as a regular meal would.
    stem: |-
      Which choice best describes the overall structure of the text?
    choices:
      - text: 'It describes a phenomenon, states the usual view of its benefit, and then presents evidence that disproves that view.'
        mistake: |-
          The usual view is camouflage, and nothing in the text challenges it. The doubts in the last sentence concern the separate idea that sloths eat the algae.
      - text: 'It introduces two competing explanations of a behavior and then describes an observation that could reconcile them.'
        mistake: |-
          “Also” shows that food and camouflage aren’t rivals; both could be true. The closing observation weakens one idea instead of bringing two together.
      - text: 'It identifies a shortcoming of an animal’s diet, explains how the animal makes up for it, and then notes a risk of that strategy.'
        mistake: |-
          The low-fat diet is a detail from the middle, not the starting point. The text also never confirms that sloths eat algae or names a danger in doing so.
      - text: 'It describes a phenomenon, mentions two proposed benefits of it, and then points out weaknesses in the case for the second.'
        correct: true
    rationale: |-
      The phenomenon is algae growing in sloth fur. One proposed benefit is camouflage, and a second is food. The final sentence, marked by “though,” gives two reasons to doubt the food idea: sloths aren’t seen licking their fur, and the stomach traces could be accidental.
      If a text has several ideas and one objection, work out which idea the objection targets.
  - id: tsp-064
    difficulty: easy
    topic: "fiction: portrait sitter's impatience"
    passage: |-
      The following text is from a short story.
      Judge Fournier had been sitting for her portrait for two hours, and she had had enough. She tapped her foot. She sighed at the clock. Twice she asked whether a nose could really require so much paint. At last the painter, without a word, turned the easel toward her. There on the canvas were her father’s eyes, which she had not seen in thirty years and had never known she carried. The judge looked for a long moment. Then she folded her hands and lifted her chin. “Take all the time you need,” she said.
    stem: |-
      Which choice best describes the overall structure of the text?
    choices:
      - text: 'It presents a character’s complaints about a painting and then shows the painter correcting it.'
        mistake: |-
          The judge complains about how long the sitting takes, not about the picture, which she hasn’t yet seen. The painter only turns the easel around.
      - text: 'It portrays a character’s restlessness and then shows how something she sees changes her attitude.'
        correct: true
      - text: 'It recounts a character’s memories of her father and then explains why she wants her portrait painted.'
        mistake: |-
          Her father comes up only once, near the end, when she recognizes his eyes. The story never tells why the portrait is being made.
      - text: 'It conveys a character’s eagerness to see a painting and then reveals her disappointment with it.'
        mistake: |-
          Her foot tapping shows that she wants to be finished. When she does see the canvas, she is moved and offers the painter more time.
    rationale: |-
      At first the judge taps, sighs, and complains. Then she sees her father’s eyes in the portrait, settles into her pose, and says, “Take all the time you need.” The passage moves from restlessness to calm, and the painting causes the change.
      With fiction, compare how a character acts at the start and at the end, then find the turning point.
  - id: tsp-065
    difficulty: hard
    topic: Shang oracle bones
    passage: |-
      Nearly all surviving Shang dynasty writing appears on ritual bronzes or on bones and shells used in divination, whence the thesis that Chinese script arose to serve religion. Opponents point to Mesopotamia, where writing began as bookkeeping, and posit Shang ledgers on bamboo, long since rotted. Proponents retort that one civilization need not repeat another and that they, at least, confine themselves to documents that exist. The first half of the retort is fair. <u>Had Mesopotamia’s scribes kept their accounts on something more perishable than clay, the region’s early writing might be known to us chiefly from stone and metal objects deposited in temples.</u> Not one Shang ledger is conjured up by this reflection, but the scruple on which the proponents pride themselves begins to look like a poor safeguard.
    stem: |-
      Which choice best describes the function of the underlined sentence in the text as a whole?
    choices:
      - text: 'It reinforces the opponents’ example to show that the two scripts probably arose for the same purpose despite their differing remains.'
        mistake: |-
          The sentence returns to Mesopotamia but doesn’t revive the analogy. The author agrees that civilizations can differ and admits that “not one Shang ledger” has been established.
      - text: 'It alters the opponents’ example to show that the proponents’ procedure could lead to a conclusion that is known to be false.'
        correct: true
      - text: 'It reexamines the opponents’ example to suggest that the accepted account of that script’s origin may be an illusion of preservation.'
        mistake: |-
          Preservation is the issue, but the bookkeeping origin is treated as secure. The illusion would arise only in the imagined case, in which the accounts had perished.
      - text: 'It notes a peculiarity of the opponents’ example to explain why the proponents are justified in denying its relevance to China.'
        mistake: |-
          Coming right after “is fair,” the sentence looks like support for that concession. The ending shows that it attacks the retort’s second half, about trusting only surviving documents.
    rationale: |-
      The proponents rely only on surviving documents. The underlined sentence tests that method where the answer is known: Mesopotamian writing began as bookkeeping. If those accounts had rotted, only temple objects might remain, and the method would wrongly point to a religious origin. So it is “a poor safeguard,” though nothing has been proved about the Shang.
      A hypothetical case may test a way of reasoning without supporting either side’s conclusion.
  - id: tsp-066
    difficulty: easy
    topic: used-car information asymmetry
    passage: |-
      Economists who study used-car sales often point to the problem of information asymmetry. <u>This phrase refers to any situation in which one side of a deal knows more than the other.</u> A car’s owner knows whether the engine stalls on cold mornings, but a shopper on a short test drive does not. Worried about hidden defects, shoppers offer low prices even for cars that are in excellent shape. Owners of those cars may then decide not to sell, leaving fewer good vehicles on the market.
    stem: |-
      Which choice best describes the function of the underlined sentence in the text as a whole?
    choices:
      - text: 'It defines a term that the rest of the text illustrates.'
        correct: true
      - text: 'It proposes a solution to the problem that the text introduces.'
        mistake: |-
          A problem is named just before, so you may expect a fix. The sentence only says what the problem is, and no solution ever appears.
      - text: 'It states a belief that the rest of the text disputes.'
        mistake: |-
          The “but” in the following sentence contrasts an owner with a shopper. That contrast shows unequal knowledge in action, so it agrees with the underlined sentence.
      - text: 'It reports the result of a survey of used-car shoppers.'
        mistake: |-
          Economists are mentioned, which may bring research to mind, but there is no survey. The sentence covers “any situation,” not one group of shoppers.
    rationale: |-
      “This phrase refers to” announces a definition, and the phrase being defined is “information asymmetry.” The remaining sentences show the idea at work: an owner knows more about a car than a shopper does, and the market suffers.
      After a technical term first appears, expect the author to pause and explain it before going on.
  - id: tsp-067
    difficulty: medium
    topic: Australian secret ballot
    passage: |-
      For much of the nineteenth century, US voters cast tickets printed by political parties, often in distinctive colors that let onlookers see how each person voted. Bribery and intimidation thrived as a result. Beginning in 1888, states adopted a system pioneered in Australia: a uniform, government-printed ballot listing all candidates, to be marked in private. A vote that could not be verified was hardly worth buying. But the old tickets had required no reading, and the new ballot did; many citizens with little schooling were effectively shut out of elections.
    stem: |-
      Which choice best describes the overall structure of the text?
    choices:
      - text: 'It describes an abuse, presents a reform meant to end it, and then explains why the abuse continued anyway.'
        mistake: |-
          The last sentence does bring bad news, but it concerns a new problem, the exclusion of people who couldn’t read. The text indicates that vote buying was discouraged.
      - text: 'It describes a flawed practice, explains how a reform addressed the flaw, and then notes a cost of that reform.'
        correct: true
      - text: 'It outlines one country’s voting system, contrasts it with another’s, and then accounts for the reform’s greater success abroad.'
        mistake: |-
          Australia is named only as the source of the new ballot. You learn nothing about how well it worked there, so no national results are compared.
      - text: 'It introduces a reform, summarizes the arguments of its supporters, and then presents the objections of its opponents.'
        mistake: |-
          A benefit and a drawback appear, but the author reports them as effects, not as anyone’s arguments. The text also begins with the system that came before the reform.
    rationale: |-
      The text opens with party tickets, which exposed people’s votes and invited bribery. The private ballot dealt with that by making votes impossible to check. “But” then introduces a downside: people who couldn’t read were shut out.
      When a passage ends on a negative, decide whether the original problem has returned or a different one has been created.
  - id: tsp-068
    difficulty: hard
    topic: Saharan silver ant hairs
    passage: |-
      Saharan silver ants forage at midday, protected by a coat of prism-shaped hairs. Under a lamp that simulates sunlight, ants whose hairs have been removed grow several degrees hotter than intact ones, a result readily attributed to the coat’s mirrorlike reflection of incoming light. <u>A coat that did nothing but reflect such light, though, should make no difference once the lamp is switched off.</u> In fact, intact ants also cool faster in the dark. At the longer wavelengths at which a warm body gives off energy, the hairs reduce reflection rather than increase it, and so help the ant’s own heat escape.
    stem: |-
      Which choice best describes the function of the underlined sentence in the text as a whole?
    choices:
      - text: 'It states an expectation whose failure shows that an earlier result was attributed to a property that the hairs lack.'
        mistake: |-
          The expectation does fail, but the hairs still reflect incoming light. Faster cooling in the dark reveals a second property without taking away the first.
      - text: 'It draws out an implication of an account so that a subsequent observation can reveal the account to be incomplete.'
        correct: true
      - text: 'It concedes a limit on the protection that the hairs provide so that a second adaptation can be shown to make up for it.'
        mistake: |-
          “Though” sounds like a concession, but the sentence describes a hypothetical coat. The real hairs do help in the dark, and no separate adaptation is introduced.
      - text: 'It derives a prediction from the explanation that the text ultimately favors, setting up the finding that bears it out.'
        mistake: |-
          “In fact” can introduce confirmation, but here it introduces the opposite of what was predicted. The prediction comes from the reflection-only view, which the text moves beyond.
    rationale: |-
      The sentence asks what would follow if reflection were the hairs’ only job: they wouldn’t matter in the dark. The next sentence reports that they do matter then. Reflection remains true, as “also” shows, but it can’t be the whole story.
      “Nothing but” is the crucial wording. Disproving “only this” leaves an explanation partial rather than false.
  - id: tsp-069
    difficulty: easy
    topic: 'poem: scaffolding coming down'
    passage: |-
      The following text is from a poem.
      > Today they take the scaffolding away,
      > and everyone looks past it at the tower.
      > But I would like to thank these dented poles,
      > these planks gone gray with mortar and with rain,
      > that bore the masons up through two hard winters
      > and held each stone before the wall could hold it.
      > No plaque will name them. Stacked upon a truck,
      > they rattle off to some new muddy lot
      > to lift another wonder, and to leave.
    stem: |-
      Which choice best states the main purpose of the text?
    choices:
      - text: 'To express disappointment with the appearance of a newly finished tower'
        mistake: |-
          “Dented” and “gray” describe the poles and planks. The speaker has no complaint about the tower and even implies that it is a “wonder.”
      - text: 'To criticize the conditions in which a group of masons had to work'
        mistake: |-
          The “two hard winters” show how much the scaffolding endured. The speaker’s tone is thankful, and no one is blamed for the masons’ hardships.
      - text: 'To urge that a temporary structure be left standing as a monument'
        mistake: |-
          The speaker admires the scaffolding but never asks to keep it. The closing lines accept that its job is to move on to another site.
      - text: 'To honor something whose contribution to a building goes unnoticed'
        correct: true
    rationale: |-
      The speaker states the aim directly: “I would like to thank these dented poles.” The scaffolding held up the masons and the stones, yet “everyone looks past it” and “no plaque” will mention it. The poem gives credit to an overlooked helper.
      When a speaker tells you what he or she wants to do, build your answer on that line.
  - id: tsp-070
    difficulty: hard
    topic: graphic scores
    passage: |-
      Because graphic scores replace notes with shapes and lines that have no fixed meaning, they are often said to transfer authority from composer to performer. Musicologist Nadia Sargsyan, examining ensembles’ rehearsal records, finds that players facing such a score commonly seek out the composer, or musicians who once worked with the composer, to learn what is wanted, and that readings lacking this pedigree tend to be dismissed as uninformed. A conventional score, she observes, can at least be cited against its author by any stranger able to read it. Where the page settles nothing, the question of what counts as a faithful performance does not disappear; it is merely referred elsewhere.
    stem: |-
      Which choice best states the main purpose of the text?
    choices:
      - text: 'To report a scholar’s finding that composers adopted a kind of notation in order to tighten their control over performers'
        mistake: |-
          Composers may end up with more control, but that is an effect. Sargsyan studies what players do and offers no evidence about why composers chose graphic scores.
      - text: 'To present a scholar’s case that a kind of notation can reinforce the very dependence it is thought to relieve'
        correct: true
      - text: 'To describe a scholar’s concern that a kind of notation leaves musicians with no basis for judging a performance faithful'
        mistake: |-
          The page itself “settles nothing,” yet judgments still get made. Musicians base them on the word of the composer or the composer’s associates.
      - text: 'To convey a scholar’s view that performers would enjoy more freedom if they understood a kind of notation better'
        mistake: |-
          “Uninformed” may suggest that players need training. But the shapes have no fixed meaning to master, and the word describes how readings without the composer’s backing get dismissed.
    rationale: |-
      Graphic scores supposedly free performers from composers. Sargsyan finds that players instead run to the composer for answers. Ordinary notation at least lets a player point to the page and disagree; a graphic score removes that defense. Authority is “referred elsewhere,” back to the composer’s circle.
      Be careful to distinguish what a practice ends up doing from what anyone intended it to do.
  - id: tsp-071
    difficulty: medium
    topic: archerfish aiming
    passage: |-
      Archerfish knock insects off overhanging leaves by spitting jets of water at them. Since light bends as it enters water, an insect seen from below the surface is usually not where it appears to be. <u>The distortion vanishes along a vertical line of sight, so a fish could avoid the difficulty by shooting from directly beneath its prey.</u> Early observers supposed that archerfish do just that. Filmed in tanks, however, the fish hit their targets from a wide range of angles, which suggests that they adjust their aim to allow for the bending.
    stem: |-
      Which choice best describes the function of the underlined sentence in the text as a whole?
    choices:
      - text: 'It describes the technique that accounts for the accuracy of the fish that were filmed.'
        mistake: |-
          “Could” marks this technique as only a possibility. The filmed fish shot from many angles, so staying directly underneath can’t account for their accuracy.
      - text: 'It challenges the preceding claim that the bending of light alters an insect’s apparent position.'
        mistake: |-
          The sentence names one position where the distortion disappears. That fits the earlier claim, which says “usually,” and it still treats the bending as a real difficulty.
      - text: 'It presents a simple solution to a problem that the fish are later shown to handle in another way.'
        correct: true
      - text: 'It identifies a feature of the fish’s surroundings that early observers failed to consider.'
        mistake: |-
          Early observers didn’t miss this point; their theory was built on it. Their error lay in assuming that the fish depend on the vertical shot.
    rationale: |-
      The problem is that bent light makes prey appear in the wrong place. The underlined sentence offers an easy way around it: shoot straight up. But the films show hits from many angles, so the fish apparently correct their aim instead.
      Read to the end before deciding on a sentence’s role, because a reasonable idea is sometimes raised only to be set aside.
  - id: tsp-072
    difficulty: hard
    topic: 'poem: listening through a wall'
    passage: |-
      The following text is from a poem.
      > By now I have him whole: the six o’clock cough,
      > the one chair scraped, the kettle let to scream.
      > A widower, I’d swear; once kept a shop;
      > is proud, and will not telephone his son.
      > Plaster is thin, and I am seldom wrong.
      > Tonight I dropped a plate, and swore, and heard
      > his radio go low, and then stay low.
      > So. Somewhere in that room there lives a woman
      > pieced out of faucets, footsteps, and one oath,
      > who has my door, and whom I’ve never met.
      > I wonder what he’s sure has ruined her.
    stem: |-
      Which choice best describes the overall structure of the text?
    choices:
      - text: 'The speaker offers a detailed portrait of a neighbor, describes a sound that contradicts it, and then concludes that someone else must share his home.'
        mistake: |-
          This reads the “woman” literally. She is “pieced out of” the speaker’s own noises and has the speaker’s door: she is the neighbor’s mental picture of the speaker.
      - text: 'The speaker recounts what she has overheard of a neighbor’s life, realizes that he can hear her too, and then worries that he has learned the truth about her.'
        mistake: |-
          She does realize that he listens. But the woman he has assembled is someone “I’ve never met,” so his picture of her is an invention rather than the truth.
      - text: 'The speaker asserts her knowledge of a neighbor, notes a sign of his attention, and then imagines being misconstrued by a method much like her own.'
        correct: true
      - text: 'The speaker admits to uncertainty about a neighbor’s history, relates an accident that disturbs him, and then speculates about how he has judged her.'
        mistake: |-
          The ending fits, but the opening is boastful: “I have him whole” and “I am seldom wrong.” Any doubt about her guesses comes only later, by implication.
    rationale: |-
      The speaker first builds a life story for her neighbor out of noises and is sure of it. When his radio goes low, she sees that he listens as well. The “woman” in his room is the version of her that he has built from sounds, a stranger she has “never met.”
      If a line seems to introduce a new person from nowhere, try reading it figuratively.
  - id: tsp-073
    difficulty: easy
    topic: stair-use prompts
    passage: |-
      Can a simple sign get people to exercise? Public health researcher Thandiwe Phiri and her team counted commuters at a train station where a staircase stands beside an escalator. They then posted a sign reading “Take the stairs—your heart will thank you” and counted again. <u>The share of commuters who chose the stairs rose from 6 percent to 11 percent.</u> Because signs cost so little, Phiri recommends that cities try them in other busy places, such as libraries and shopping centers.
    stem: |-
      Which choice best describes the function of the underlined sentence in the text as a whole?
    choices:
      - text: 'It reports a finding that helps answer the question posed at the start of the text.'
        correct: true
      - text: 'It describes the method that the team used to count the commuters.'
        mistake: |-
          The team’s procedure is covered in the two sentences before this one. The percentages are what the counting revealed, not how it was done.
      - text: 'It states a prediction that the team plans to test in other places.'
        mistake: |-
          Other places come up in the last sentence, but “rose” is in the past tense. These figures were actually observed at the train station.
      - text: 'It presents a result that raises doubts about Phiri’s recommendation.'
        mistake: |-
          Eleven percent may seem low, but it is nearly double the starting share. That increase is the basis for Phiri’s advice to post more signs.
    rationale: |-
      The text opens by asking whether a sign can get people to exercise, then describes a test. The underlined sentence gives the outcome: stair use went up after the sign was posted. That points to an answer of yes.
      Passages about studies often run question, method, result, conclusion. Decide which of those slots the underlined sentence fills.
  - id: tsp-074
    difficulty: medium
    topic: Vijayanagara markets
    passage: |-
      Foreign visitors to Vijayanagara, the capital of a South Indian empire from the fourteenth to the sixteenth century, wrote of broad streets where rubies, pearls, and fine cloth were sold in astonishing quantities. Travelers had every incentive to dazzle readers back home, so such reports invite suspicion. At the city’s ruins, however, long avenues lined with stone arcades still extend from the major temples, and fragments of Chinese porcelain attest to far-reaching commerce. These remains cannot vouch for every heap of gems, but they show that the visitors had much to be dazzled by.
    stem: |-
      Which choice best describes the overall structure of the text?
    choices:
      - text: 'It summarizes some accounts of a city, notes a reason to distrust them, and then cites physical evidence that partly bears them out.'
        correct: true
      - text: 'It summarizes some accounts of a city, explains why they were popular, and then cites physical evidence that exposes them as exaggerated.'
        mistake: |-
          The ruins can’t confirm every detail, but failing to confirm isn’t the same as disproving. On the whole, the arcades and porcelain support the travelers.
      - text: 'It describes the ruins of a city, identifies a question they raise, and then turns to written accounts for a possible answer.'
        mistake: |-
          Both kinds of evidence are present, but in the opposite order. The written accounts raise the question, and the ruins help to settle it.
      - text: 'It contrasts foreign and local accounts of a city, weighs the motives of their authors, and then favors the foreign ones.'
        mistake: |-
          Travelers’ motives are considered, but no local writers are mentioned. The foreign reports are checked against buildings and pottery instead.
    rationale: |-
      First come the visitors’ descriptions of rich markets. Next comes a doubt: travelers liked to impress readers. “However” then brings in arcades and porcelain, and the last sentence says that these support the general picture, though not every detail.
      In a sentence shaped like “cannot do this, but does that,” the author’s main point follows the “but.”
  - id: tsp-075
    difficulty: hard
    topic: locust phase change
    passage: |-
      Desert locusts that normally shun one another begin, after a few hours of jostling, to seek company, and the resulting crowds ensure further jostling. Since outbreaks follow rains that swell locust populations, one might treat the transformation as a function of abundance and forecast swarms by counting insects. But a locust registers close encounters, not census totals. A large population dispersed over uniformly green terrain may remain solitary, while a smaller one, funneled onto the last patches of vegetation as the land dries, crosses the threshold. Rain supplies the multitude; it may be the rain’s failure that assembles it, and at just the point when falling counts would seem to signal a reprieve.
    stem: |-
      Which choice best states the main purpose of the text?
    choices:
      - text: 'To dispute the view that rainfall contributes to locust outbreaks by showing that swarms tend to form as the land dries'
        mistake: |-
          Drying land does gather the insects, but the author keeps a role for rainfall: “rain supplies the multitude.” Wet and dry spells contribute at different stages.
      - text: 'To account for the tendency of a change in locusts’ behavior to sustain itself even after their numbers have begun to fall'
        mistake: |-
          The first sentence mentions a self-sustaining cycle, but only as background. The argument concerns what starts the change, and falling counts are linked to its onset rather than its persistence.
      - text: 'To explain why the nature of the trigger for a change in locusts could make a seemingly sensible indicator misleading'
        correct: true
      - text: 'To suggest that the uneven distribution of locusts leads forecasters to underestimate the size of the insects’ populations'
        mistake: |-
          Forecasts may go wrong, but not through miscounting. Even a perfectly accurate total would mislead, since a small, crowded population can transform while a large, scattered one doesn’t.
    rationale: |-
      The seemingly sensible indicator is the number of locusts. The actual trigger is close contact, which depends on how tightly the insects are packed. As vegetation shrinks, crowding can rise even while numbers drop, so a count could suggest safety just as a swarm is forming.
      “One might” often introduces the idea that an author means to correct. Look for the purpose in that correction.
