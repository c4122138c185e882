subskill: Central Ideas and Details
questions:
  - id: cid-051
    difficulty: easy
    topic: four color theorem
    passage: |-
      In 1852, Francis Guthrie wondered whether four colors are enough to fill in any flat map so that no two regions sharing a border have the same color. A child can understand the question, but for more than a century, every attempt to settle it failed. Finally, in 1976, Kenneth Appel and Wolfgang Haken proved that four colors are enough. They succeeded by programming a computer to check far more arrangements of regions than they could have checked by hand.
    stem: |-
      Which choice best states the main idea of the text?
    choices:
      - text: 'A computer revealed that some flat maps require more colors than mathematicians had expected.'
        mistake: |-
          A computer was involved, but it helped show that four colors are enough. It didn’t turn up any map that needs more.
      - text: 'Guthrie developed a method of coloring maps that remained in use for more than a century.'
        mistake: |-
          Guthrie asked a question; the text credits him with no method. The century is how long his question went without an answer.
      - text: 'Appel and Haken found that arrangements of regions are usually best checked by hand.'
        mistake: |-
          The words “by hand” appear in the last sentence, but they name what the two couldn’t do. There were too many arrangements for that.
      - text: 'A simple question about maps went unanswered until a computer was used to help resolve it.'
        correct: true
    rationale: |-
      The text tells a story in three steps: Guthrie asks an easy-sounding question, nobody can settle it for over a century, and two mathematicians finally do so with a computer.
      When a passage moves from a problem to its solution, look for a main idea that includes both the problem and the way it was solved.

  - id: cid-052
    difficulty: hard
    topic: 'fiction: lost-and-found attendant'
    passage: |-
      The following text is from a short story. Mrs. Oakes runs the lost-and-found office of a railway station.
      The regulations required that a claimant describe the article, and Mrs. Oakes, who had no quarrel with regulations, always heard the description through. But anyone might furnish the make and color of a bag who had sat across from it for an hour, coveting it; whereas she had known true owners, who had long ago left off looking at what they carried, to swear that a green thing was brown. She waited for what came after. Sooner or later the right person would lower his voice and mention that the clasp stuck, that he had been meaning to see to it; and at that she went for her keys.
    stem: |-
      Based on the text, what most inclines Mrs. Oakes to believe that a claimant owns an article?
    choices:
      - text: 'The claimant shows a kind of knowledge that comes from having handled the article.'
        correct: true
      - text: 'The claimant misremembers a feature of the article that a stranger would get right.'
        mistake: |-
          She knows that owners can get a color wrong, so an error doesn’t disqualify anyone. But it doesn’t convince her either: she waits “for what came after.”
      - text: 'The claimant recalls details that reflect long and attentive study of the article.'
        mistake: |-
          The clasp is a small detail, but attentive looking belongs to the stranger who covets the bag. Owners have “left off looking” at their things.
      - text: 'The claimant seems embarrassed to have been so careless as to leave the article behind.'
        mistake: |-
          The lowered voice does suggest embarrassment, but it concerns a repair that the owner has put off. Nobody expresses shame about losing the bag.
    rationale: |-
      Mrs. Oakes distrusts descriptions of appearance: an envious stranger can give one, and an owner may get it wrong. She fetches her keys when someone mentions that the clasp sticks.
      Ask what separates that detail from make and color. You can’t learn it by looking; you learn it by opening the bag. When a story gives only an example, work out the principle behind it.

  - id: cid-053
    difficulty: easy
    topic: Behistun inscription
    passage: |-
      Around 520 BCE, the Persian king Darius I had an account of his victories carved high on a cliff at Behistun, in present-day Iran. The account appears in three languages: Old Persian, Elamite, and Babylonian. In the nineteenth century, scholars learned to read the Old Persian version, whose script has relatively few signs. Because all three versions tell essentially the same story, the scholars could then use the Old Persian as a guide to the much more complicated Babylonian writing.
    stem: |-
      According to the text, why were scholars able to use the Old Persian version as a guide to the Babylonian version?
    choices:
      - text: 'The two versions use about the same number of signs.'
        mistake: |-
          The text contrasts the scripts on this point. Old Persian has relatively few signs, while the Babylonian writing is much more complicated.
      - text: 'The two versions give an account of the same events.'
        correct: true
      - text: 'The Old Persian version was carved lower on the cliff.'
        mistake: |-
          We learn that the account is high on a cliff, but the text never compares the positions of the different versions.
      - text: 'The Old Persian version explains the rules of Babylonian.'
        mistake: |-
          The word “guide” may suggest a set of instructions, but the Old Persian version is an account of Darius’s victories, not a language lesson.
    rationale: |-
      The question asks why, and the last sentence answers with “Because all three versions tell essentially the same story.” Once scholars knew what the Old Persian said, they knew roughly what the Babylonian had to say.
      For a “why” question, scan for a word such as “because” or “since,” then find the choice that rephrases what follows it.

  - id: cid-054
    difficulty: medium
    topic: tipping screen prompts
    passage: |-
      Payment screens that suggest tip amounts give businesses an apparently costless way to raise their employees’ earnings: suggest more. Economist Abena Tetteh tested this tactic at a group of cafés by raising the suggested percentages on randomly chosen days. Customers who tipped on those days did leave larger amounts, apparently treating the options as a signal of what was customary. But the share of customers who selected “no tip” also grew, and in exit interviews, many of them called the suggestions presumptuous. Total daily tips barely changed.
    stem: |-
      Which choice best states the main idea of the text?
    choices:
      - text: 'Tetteh’s study suggests that the amounts shown on payment screens have little influence on individual customers’ decisions about tipping.'
        mistake: |-
          The total barely changed, but individuals changed a good deal: some tipped more and others stopped tipping. A steady total can hide large shifts.
      - text: 'Tetteh’s study suggests that raising suggested tips can reduce employees’ earnings because some customers resent the suggestions.'
        mistake: |-
          Some customers did object, but larger tips from the others made up the loss. Total tips stayed about the same instead of falling.
      - text: 'Tetteh’s study suggests that customers tend to rely on payment screens to learn what size of tip is customary.'
        mistake: |-
          This explains why some customers left more, which is only half of the finding. It omits those who refused to tip and the overall result.
      - text: 'Tetteh’s study suggests that raising suggested tips may not benefit employees because it prompts reactions that offset each other.'
        correct: true
    rationale: |-
      The text introduces a tactic for raising earnings and then reports two effects: tippers gave more, but fewer people tipped. The final sentence adds them up, and the total “barely changed.”
      So the tactic didn’t help workers, because its effects canceled out. When a study has results pointing in opposite directions, the main idea has to account for both.

  - id: cid-055
    difficulty: hard
    topic: postglacial rebound
    passage: |-
      An ice sheet depresses the crust beneath it, displacing viscous mantle rock outward and thereby raising a broad “forebulge” beyond the ice’s margin. When the ice melts, the mantle creeps back over millennia, and both deformations gradually reverse. Hence the land around Hudson Bay, once near the center of North America’s largest ice sheet, is still rising, while that around Chesapeake Bay, which lay on the forebulge, is still adjusting as well. The consequences for tide gauges are considerable: being fixed to the shore, these instruments register only the height of the sea relative to the land, and their records must be corrected before they can reveal how much the ocean itself has risen.
    stem: |-
      Based on the text, what is most likely true of uncorrected tide gauge records from Chesapeake Bay?
    choices:
      - text: 'They overstate the ocean’s rise, because mantle rock is moving out from beneath the region.'
        correct: true
      - text: 'They understate the ocean’s rise, because the region’s crust is recovering from the weight of the ice.'
        mistake: |-
          This describes Hudson Bay, which lay under the ice and is now rising. Chesapeake Bay lay beyond the ice, on land that had been pushed up.
      - text: 'They overstate the ocean’s rise, because mantle rock is still accumulating beneath the region.'
        mistake: |-
          The effect is right but the cause is backward. Rock accumulated under the forebulge while the ice was present; it is now creeping back toward the once-covered area.
      - text: 'They understate the ocean’s rise, because the region’s shoreline is gradually losing elevation.'
        mistake: |-
          The shore is indeed sinking, but a gauge that sinks with it finds the water higher. That adds to the apparent rise instead of subtracting from it.
    rationale: |-
      Chesapeake Bay lay on the forebulge, which displaced mantle rock had lifted. That rock is now creeping back and “both deformations” are reversing, so the land there is sinking.
      A gauge on sinking land records the sinking as extra sea level rise, so it overstates the ocean’s change. When a text uses a vague word like “adjusting,” work out the direction from the mechanism it gave earlier.

  - id: cid-056
    difficulty: easy
    topic: Nancarrow’s player piano
    passage: |-
      Composer Conlon Nancarrow imagined music in which several melodies race along at different speeds at the same time. Musicians struggled to perform his complicated rhythms, so in the late 1940s he turned to the player piano, an instrument that plays itself by following holes punched in a paper roll. Punching a roll by hand could take him months. The finished roll, however, let the piano play faster and more precisely than any person could, and Nancarrow at last heard his pieces as he had imagined them.
    stem: |-
      Which choice best states the main idea of the text?
    choices:
      - text: 'Nancarrow simplified his rhythms so that more musicians could play them.'
        mistake: |-
          Musicians did struggle with his rhythms, but he didn’t make the music easier. He found an instrument that could handle it as it was.
      - text: 'Nancarrow used the player piano to create music too difficult for human performers.'
        correct: true
      - text: 'Nancarrow invented the player piano after years of experiments with paper rolls.'
        mistake: |-
          The text says that he “turned to” the player piano, meaning that he began using it. It never says that he invented the instrument.
      - text: 'Nancarrow preferred the player piano because it let him finish pieces quickly.'
        mistake: |-
          The piano played quickly, but preparing the music was slow. A single roll could take Nancarrow months to punch by hand.
    rationale: |-
      Nancarrow had a problem: people couldn’t play the rhythms he imagined. The rest of the text shows how the player piano solved it by playing “faster and more precisely than any person could.”
      Try summing up a passage in one sentence of your own before you read the choices, then pick the closest match.

  - id: cid-057
    difficulty: hard
    topic: 'fiction: sign painter’s mistake'
    passage: |-
      The following text is from a short story. Babic, a sign painter, once left a letter out of a bakery’s sign.
      Eleven times he had offered to repaint it free of charge, and eleven times the baker had declined; people came from the next county to see it. Strangers who learned Babic’s trade would ask whether he knew the sign, and, on being told whose it was, shook his hand with real warmth and brought him their commissions. He could have borne ridicule, which would at least have implied a standard. But there were four hundred signs of his in that town, spaced so justly that no one had ever been detained by them for an instant, and it was hard to be loved for the one afternoon on which he had been visible.
    stem: |-
      Which choice best states the main idea of the text?
    choices:
      - text: 'Babic suspects that the warmth people show him conceals a low opinion of his skill, and he would rather they mocked him openly.'
        mistake: |-
          He would find ridicule easier to bear, but not because the affection is fake. The narrator calls the warmth “real,” and people back it up with commissions.
      - text: 'Babic regrets that he has spent his career making signs too restrained to attract the notice that a single accident has brought him.'
        mistake: |-
          His other signs do go unnoticed, but he doesn’t wish they were showier. “Spaced so justly” expresses pride: a good sign never makes its reader pause.
      - text: 'Babic is troubled that a conspicuous error has led people to judge his many well-made signs by a lower standard than they deserve.'
        mistake: |-
          The error hasn’t changed anyone’s judgment of the other signs, since nobody notices them at all. His complaint is that people apply no standard.
      - text: 'Babic is pained that he is appreciated for a lapse, while the excellence of his other work lies in its escaping attention.'
        correct: true
    rationale: |-
      People sincerely love Babic for his one faulty sign. His four hundred others are so well made that nobody is “detained” by them, so in his craft, doing well means being invisible.
      That is why the affection is “hard” for him: it rewards his only failure. In fiction, check both the feeling that a choice names and the cause that it gives for the feeling.

  - id: cid-058
    difficulty: medium
    topic: Iwakura Mission
    passage: |-
      In 1871, Japan’s new government sent many of its senior leaders abroad on what became known as the Iwakura Mission. The delegates hoped to prepare the way for revising treaties that, among other things, exempted Westerners in Japan from the authority of Japanese courts. They made little headway: Western governments were unwilling to give up that privilege until Japan had legal institutions resembling their own. The delegates’ tours of foreign courts, schools, and factories proved more consequential, and the leaders returned in 1873 convinced that changes at home would have to precede any success at the negotiating table.
    stem: |-
      According to the text, what did the delegates conclude by the end of the mission?
    choices:
      - text: 'Japan was unlikely to obtain better treaty terms until it had carried out domestic reforms.'
        correct: true
      - text: 'Japan would be unable to reform its legal institutions until the treaties had been revised.'
        mistake: |-
          This reverses the sequence. To “precede” is to come before, so the leaders thought that changes at home had to come first and treaty revision second.
      - text: 'Japan would gain more from new schools and factories than from revised treaties.'
        mistake: |-
          The tours mattered more than the talks on this trip, but the delegates didn’t rank the benefits. They saw reform as a step toward revising the treaties.
      - text: 'Japan’s courts already resembled Western courts more closely than Western governments believed.'
        mistake: |-
          The delegates did visit foreign courts, but they came back persuaded that Japan needed to change, not that its institutions had been misjudged.
    rationale: |-
      The delegates’ conclusion is in the last sentence: “changes at home would have to precede any success at the negotiating table.” The negotiations concerned the treaties, so reform within Japan had to come before better treaty terms.
      Turn figurative phrases such as “the negotiating table” into plain ones, and keep track of which event comes first.

  - id: cid-059
    difficulty: hard
    topic: invasive earthworms in forests
    passage: |-
      Introduced earthworms consume the leaf litter in which many wildflowers of North America’s northern forests take root, and wildflower declines in invaded stands are commonly ascribed to that loss. Ecologist Iryna Melnyk suspects that the worms also act indirectly: by eliminating the most litter-dependent plants, they concentrate the browsing of deer on those that remain. In her study plots, trilliums fenced off from deer fared nearly as well in invaded soil as in worm-free soil, whereas unfenced trilliums, though scarcely affected by browsing in worm-free stands, declined steeply in invaded ones. Miterworts, which deer largely ignored, declined in invaded plots whether fenced or not.
    stem: |-
      Based on the text, how do the results for miterworts relate to Melnyk’s proposal?
    choices:
      - text: 'They weaken it, because they show that earthworms can bring about a plant’s decline without any contribution from deer.'
        mistake: |-
          The miterworts did decline without deer, but Melnyk says that worms “also” act indirectly. Her account depends on some plants being lost directly.
      - text: 'They fit it, because the indirect harm she describes depends on some plants being lost for reasons other than browsing.'
        correct: true
      - text: 'They fit it, because they show that the loss of litter-dependent plants shifts browsing onto species that deer would otherwise ignore.'
        mistake: |-
          Melnyk does propose that browsing becomes concentrated, but miterworts don’t show it. Deer largely ignored them, and fences made no difference to their decline.
      - text: 'They have little bearing on it, because her account makes no assumptions about plants that deer seldom browse.'
        mistake: |-
          Her account features deer, so uneaten plants can seem irrelevant. But it assumes that worms themselves remove litter-dependent plants, eaten or not, and the miterworts supply such a case.
    rationale: |-
      Melnyk’s proposal has two steps: worms directly eliminate some plants, and deer then feed more heavily on the survivors. The trilliums illustrate the second step. The miterworts, which declined even behind fences, illustrate the first.
      Her word “also” shows that she adds to the usual explanation instead of replacing it. Before treating a result as a challenge to a theory, check whether the theory needs that result.

  - id: cid-060
    difficulty: easy
    topic: occupational licensing
    passage: |-
      In the United States, people must obtain a license before working as barbers, electricians, or members of hundreds of other occupations. The requirement can protect customers by ensuring that workers have been trained. But earning a license often takes months and costs a great deal of money, which keeps some capable people out of these jobs. And with fewer workers competing for business, customers may pay higher prices. Economists therefore urge lawmakers to consider both kinds of effects before creating new licensing rules.
    stem: |-
      Which choice best states the main idea of the text?
    choices:
      - text: 'Licensing rules help keep prices low by encouraging workers to compete.'
        mistake: |-
          The text says the opposite about prices. Licensing leaves fewer workers competing for business, so customers may end up paying more.
      - text: 'Barbers and electricians often need more training than other workers do.'
        mistake: |-
          These two jobs are just examples of licensed occupations. The text never compares their training with the training for other jobs.
      - text: 'Licensing rules can offer protection, but they also have drawbacks.'
        correct: true
      - text: 'Economists believe that lawmakers should require licenses for more jobs.'
        mistake: |-
          Economists ask lawmakers to weigh the good and bad effects before adding rules. That is a call for care, not for more licenses.
    rationale: |-
      The text gives one benefit of licensing, protecting customers, and then turns on the word “But” to two costs: people are kept out of jobs and prices may rise. The last sentence asks lawmakers to consider “both kinds of effects.”
      If a passage presents an advantage and a disadvantage, its main idea usually mentions each.

  - id: cid-061
    difficulty: medium
    topic: Hindustani raga improvisation
    passage: |-
      Newcomers to Hindustani classical music sometimes take a raga to be a scale, a set of notes from which an improviser may draw at will. Yet the ragas Bhupali and Deshkar use the same five notes, and experienced listeners readily tell them apart. Each raga prescribes which notes a performer should dwell on, which should be touched only in passing, and which characteristic phrases should link them. A singer improvising in Bhupali can therefore stray into Deshkar without sounding a single note that Bhupali forbids.
    stem: |-
      According to the text, what could cause a singer improvising in Bhupali to stray into Deshkar?
    choices:
      - text: 'Touching in passing on a note that belongs to Deshkar but not to Bhupali'
        mistake: |-
          A borrowed note sounds like a natural way to slip, but no such note exists here. The two ragas use the same five.
      - text: 'Giving Bhupali’s notes a pattern of emphasis other than the one that raga calls for'
        correct: true
      - text: 'Leaving out one of the five notes by which listeners distinguish Bhupali from Deshkar'
        mistake: |-
          Listeners can’t be distinguishing the ragas by those five notes, since both ragas have all five. They listen for how the notes are treated.
      - text: 'Repeating Bhupali’s characteristic phrases instead of drawing on its notes at will'
        mistake: |-
          Those phrases are part of what keeps a performance in Bhupali. Drawing on the notes at will is the newcomers’ mistaken idea of a raga.
    rationale: |-
      Bhupali and Deshkar share all their notes, so the difference must lie elsewhere. The third sentence says where: each raga sets which notes to “dwell on,” which to pass over, and how to link them. Stress the notes differently and you can land in the other raga.
      When a sentence contains “therefore,” its cause is usually in the sentence before.

  - id: cid-062
    difficulty: hard
    topic: 'fiction: borrowed bicycle returned late'
    passage: |-
      The following text is from a short story. Idris borrowed his neighbor’s bicycle in April, promising to return it the next day.
      By May it was plain that he could not simply bring it back; a delay of that length required something to show for itself. So he oiled the chain. But the oiling took him into June, and a chain seemed a thin account to give of two months, so he sent away for new tires, and while these were coming the debt ran on. Mr. Nasser, meanwhile, waved from the bus stop every morning with a cheerfulness that Idris found it necessary to take another street to avoid. By September there was not a finer bicycle in the district, and it had never been further from going home.
    stem: |-
      Which choice best states the main idea of the text?
    choices:
      - text: 'Idris has invested so much effort in the bicycle that he has come to feel entitled to keep it from its owner.'
        mistake: |-
          The last line might suggest possessiveness, but Idris feels that he owes more and more (“the debt ran on”). He never feels that he has earned the bicycle.
      - text: 'Idris keeps finding repairs to make so that he will have an excuse to go on enjoying the use of the bicycle.'
        mistake: |-
          The repairs do postpone the return, but that isn’t their aim. He means them as an apology, and we never see him enjoy or even ride the bicycle.
      - text: 'Idris’s attempts to make up for a failing prolong it and thereby add to the very thing that he feels he must make up for.'
        correct: true
      - text: 'Idris’s efforts to compensate his neighbor grow more elaborate as the neighbor’s expectations continue to rise.'
        mistake: |-
          The efforts do grow, but the rising demands come from Idris’s own conscience. Mr. Nasser asks for nothing and just waves cheerfully.
    rationale: |-
      Idris thinks that his lateness needs “something to show for itself,” so he improves the bicycle. Each improvement takes time, which makes him later, which calls for a bigger improvement: “the debt ran on.”
      The closing irony sums up this loop, since the better the bicycle gets, the further it is from being returned. When an action repeats in a story, ask what keeps driving it.

  - id: cid-063
    difficulty: medium
    topic: Lowell mill workers
    passage: |-
      To recruit young women from New England farms, the textile companies of Lowell, Massachusetts, housed them in supervised boardinghouses, an arrangement meant to reassure parents and promote an orderly workforce. But women who shared meals and rooms as well as long shifts formed close bonds and had ample opportunity to compare grievances. When the companies cut wages in 1834 and raised the cost of board in 1836, word passed quickly from house to house, and large numbers of workers walked out together.
    stem: |-
      Which choice best states the main idea of the text?
    choices:
      - text: 'A living arrangement intended to serve the Lowell companies’ interests also helped workers act together against the companies.'
        correct: true
      - text: 'Workers in Lowell walked off the job mainly because they objected to being closely supervised in company boardinghouses.'
        mistake: |-
          The boardinghouses were supervised, but the text ties the walkouts to lower wages and higher charges. The houses helped the protests spread.
      - text: 'The Lowell companies encouraged close bonds among workers in the hope of making the workers less likely to protest wage cuts.'
        mistake: |-
          The companies wanted order, but the text doesn’t present the friendships as part of their plan. Those bonds were a side effect of shared housing.
      - text: 'Supervised housing helped the Lowell companies persuade farm families to let their daughters take jobs in the mills.'
        mistake: |-
          This reflects only the opening sentence. Everything after “But” concerns a different and unplanned effect of the housing: the workers’ ability to unite.
    rationale: |-
      The first sentence gives the companies’ purpose for the boardinghouses: recruiting an orderly workforce. After “But,” the text shows the same houses building the friendships and lines of communication that made walkouts possible.
      The point is that the arrangement had an unintended effect. Be wary of a choice that is accurate but stops before the passage’s turn.

  - id: cid-064
    difficulty: easy
    topic: salmon nutrients in streamside trees
    passage: |-
      Pacific salmon spend much of their lives feeding in the ocean before swimming up streams to reproduce. Surprisingly, nitrogen from their bodies turns up in the needles of spruce trees growing well back from the water. Bears are largely responsible. After catching a salmon, a bear often carries it into the forest, eats only the richest parts, and leaves the rest on the ground. As the remains decay, they release nitrogen into the soil, where tree roots absorb it.
    stem: |-
      According to the text, how do bears help nitrogen from salmon reach spruce trees?
    choices:
      - text: 'They loosen the soil around the trees’ roots while searching for food.'
        mistake: |-
          Soil and roots appear in the last sentence, but the text never describes bears digging. Their role is to move the fish.
      - text: 'They chase salmon into streams that flow close to the trees.'
        mistake: |-
          The salmon swim upstream on their own in order to reproduce, and the trees in question grow well back from the water.
      - text: 'They leave partly eaten salmon on the forest floor.'
        correct: true
      - text: 'They rub against the trees’ needles after eating salmon.'
        mistake: |-
          The nitrogen ends up in the needles, but it enters the tree through the roots. Nothing is said about bears touching the trees.
    rationale: |-
      After “Bears are largely responsible,” the text explains their part: a bear carries a salmon into the forest, eats some, and “leaves the rest on the ground.” The remains then feed the soil and the trees.
      For a detail question, put your finger on the sentence that answers it, and reject anything that the text doesn’t actually say.

  - id: cid-065
    difficulty: hard
    topic: emoji interpretation
    passage: |-
      Asked to interpret an emoji in isolation, people disagree widely, a result often cited as evidence that the symbols are an unreliable means of communication. Linguist Haruka Hasegawa does not dispute the disagreement but questions what it measures. Ordinary words, she notes, would fare little better under such a test: “fine,” unaccompanied, may convey approval, resignation, or pique. Nor is she moved by reports that disagreement persists when emoji are shown within actual messages, since the participants in those studies are strangers to the senders. The relevant context, in her view, is less the surrounding sentence than the history of exchanges through which particular correspondents settle what a symbol will mean between them.
    stem: |-
      Which choice best states the main idea of the text?
    choices:
      - text: 'Hasegawa holds that studies have exaggerated how much their participants disagree about emoji, which are no more ambiguous than ordinary words.'
        mistake: |-
          She does compare emoji with words, but she “does not dispute the disagreement.” Her objection is to the conclusion drawn from it, not to its reported size.
      - text: 'Hasegawa holds that emoji have been judged unreliable because studies have separated them from the sentences that would make their meanings clear.'
        mistake: |-
          This fits her remark about “fine,” but some studies did supply the sentences, and disagreement persisted. The context she cares about is the correspondents’ shared history.
      - text: 'Hasegawa holds that conflicting readings of emoji in studies reveal little about how well the symbols work among people who regularly write to each other.'
        correct: true
      - text: 'Hasegawa holds that emoji differ from ordinary words in that their meanings must be settled privately by the particular people who exchange them.'
        mistake: |-
          Privately settled meaning is her idea, but she never uses it to set emoji apart. Her only comparison with words stresses how alike the two are.
    rationale: |-
      Hasegawa accepts that study participants disagree but denies that this shows emoji to be unreliable. Both kinds of study, with and without the surrounding message, leave out what she thinks matters: a shared “history of exchanges.”
      So the results don’t tell us how emoji work between regular correspondents. In a passage about a critic, separate the finding that she accepts from the inference that she rejects.

  - id: cid-066
    difficulty: easy
    topic: prairie bison wallows
    passage: |-
      Bison roll on the ground to shed fur and get relief from biting insects. Over time, this habit creates shallow, bowl-shaped hollows in the prairie called wallows. The animals’ great weight packs the soil in a wallow so tightly that rainwater drains through it very slowly. As a result, many wallows become small pools in spring, providing places where frogs can lay eggs and moisture-loving plants can grow.
    stem: |-
      According to the text, why does water collect in many wallows?
    choices:
      - text: 'The soil in them has been pressed firmly together.'
        correct: true
      - text: 'The fur that bison shed in them soaks up rain.'
        mistake: |-
          Shedding fur is one reason that bison roll, but the text doesn’t connect the fur with the water that stays in a wallow.
      - text: 'The plants in them shade the ground from the sun.'
        mistake: |-
          Moisture-loving plants grow in wallows because the water is already there. The text presents them as a result of the pools, not a cause.
      - text: 'They are deep enough to reach underground springs.'
        mistake: |-
          Wallows are described as shallow, and their water comes from rain. The word “spring” in the text refers to the season.
    rationale: |-
      The pools are introduced with “As a result,” so their cause comes just before: the bison’s weight “packs the soil” so tightly that rain drains away very slowly.
      Correct answers often swap the text’s wording for a close paraphrase. Here, soil that is packed tightly becomes soil that has been pressed firmly together.

  - id: cid-067
    difficulty: medium
    topic: class size
    passage: |-
      Encouraged by a pilot program in which students in smaller classes made strong gains, a large school district reduced class sizes in all its schools at once. The gains that followed were slight. Education researcher Daniel Mutua argues that the pilot’s results were nonetheless sound. The pilot had needed only a dozen additional teachers, all of them seasoned, whereas the full program needed hundreds, obliging the district to hire many with no classroom experience. In the classes that were led by veteran teachers, students improved about as much as the pilot had predicted.
    stem: |-
      Which choice best states the main idea of the text?
    choices:
      - text: 'Mutua contends that a pilot program involved too few teachers to show whether smaller classes can benefit students.'
        mistake: |-
          The pilot was small, but Mutua defends its results as sound. He blames the disappointing outcome on what changed when the program grew.
      - text: 'Mutua contends that smaller classes tend to make more of a difference for new teachers than for experienced ones.'
        mistake: |-
          Experience matters in his account, but the strong gains appeared in veteran teachers’ classes. Nothing suggests that new teachers benefited more.
      - text: 'Mutua contends that a district’s students would have made the same gains with veteran teachers even if classes had stayed large.'
        mistake: |-
          This gives teachers all the credit. Mutua stands by the pilot’s finding that smaller classes help, and he makes no such prediction about large ones.
      - text: 'Mutua contends that the benefit of smaller classes was weakened by the hiring needed to provide them across a district.'
        correct: true
    rationale: |-
      The text poses a puzzle: small classes worked in the pilot but did little districtwide. Mutua’s explanation is that expansion forced the district to hire inexperienced teachers; where veterans taught, the expected gains appeared.
      The benefit was real, then, but staffing diluted it. When a passage sets up a puzzle, the explanation it offers is usually the main idea.

  - id: cid-068
    difficulty: hard
    topic: 'fiction: interpreting for a grandfather'
    passage: |-
      The following text is from a short story. The narrator has long served as her grandfather’s interpreter.
      For years I had been improving him. His remarks to clerks and landlords went into me as gravel and came out as “My grandfather wonders whether,” and I believed that he owed his good name in the neighborhood to a discretion of mine that he would never suspect. Then one day at the pharmacy, tired, I passed along exactly what he had said. He turned to me, shocked. “That is no way to speak to the man,” he said in our language. “Why do you think I bring you?” It came to me on the walk home that he had never once, in all those years, asked me what the pharmacist had answered.
    stem: |-
      Based on the text, what does the narrator come to realize about her grandfather?
    choices:
      - text: 'He has been unaware of how harsh his remarks sound and is dismayed to hear one repeated.'
        mistake: |-
          His shock makes this tempting, but it is aimed at her failure to do her job. “Why do you think I bring you?” shows that he knew his words needed softening.
      - text: 'He has been able to follow the conversations all along and has counted on her to supply the tact.'
        correct: true
      - text: 'He has cared so little about other people’s replies that he has never troubled to have them translated.'
        mistake: |-
          He never asked for the replies, but indifference can’t explain how he knew what she had just told the pharmacist. He didn’t ask because he understood.
      - text: 'He has lately begun to suspect her of altering his remarks and has been waiting to catch her at it.'
        mistake: |-
          He does know about her changes, but he scolds her the one time she makes none. He relies on the alterations instead of hoping to expose them.
    rationale: |-
      Two clues work together. The grandfather objects the moment she translates him exactly, and he has never needed a reply explained, so he must understand the other language. And “Why do you think I bring you?” shows that he wants her there to make him polite.
      If a story leaves a realization unstated, choose the one that explains every clue.

  - id: cid-069
    difficulty: easy
    topic: Posada’s broadsides
    passage: |-
      Mexican printmaker José Guadalupe Posada (1852–1913) made thousands of illustrations, many of them for broadsides, single sheets of cheap paper sold on the street. The sheets carried news of floods, crimes, and political events, often told in verse. Since many people in Mexico City at the time could not read, Posada designed bold, dramatic pictures that could tell a story on their own. Today he is best remembered for his lively images of skeletons dancing, feasting, and riding bicycles.
    stem: |-
      According to the text, why did Posada design pictures that could tell a story on their own?
    choices:
      - text: 'The sheets were too small to hold many words.'
        mistake: |-
          Broadsides were single sheets, but the text never says that they were short of space. They had room for news told in verse.
      - text: 'Printing pictures was cheaper than printing verse.'
        mistake: |-
          The word “cheap” describes the paper. The text makes no comparison between the cost of printing pictures and that of printing words.
      - text: 'Many of the people in his audience were unable to read.'
        correct: true
      - text: 'Writing about political events was forbidden.'
        mistake: |-
          No ban is mentioned. According to the text, political events were among the subjects that the sheets reported on, along with floods and crimes.
    rationale: |-
      Find the question’s own words, “tell a story on their own,” in the passage. That sentence begins with the reason: “Since many people in Mexico City at the time could not read.”
      A picture that needs no caption could reach those people. Other reasons may sound possible, but “according to the text” means that the reason must be stated.

  - id: cid-070
    difficulty: hard
    topic: spider silk strength
    passage: |-
      The commonplace that spider silk is “stronger than steel” trades on an ambiguity. Strength, to an engineer, is the stress a material can bear before breaking, and by that measure dragline silk merely rivals some steels and falls short of synthetic fibers such as Kevlar. Where silk surpasses both is in toughness, the total energy absorbed before breaking, which it owes to combining respectable strength with a capacity to stretch considerably. The distinction is not pedantic. The very yielding that lets a web arrest a hurtling insect would be ruinous in a bridge cable, and proposals for using silk that take the slogan at face value tend to assign it precisely the tasks for which it is least fitted.
    stem: |-
      Which choice best states the main idea of the text?
    choices:
      - text: 'A popular claim about spider silk credits it with a superiority that it lacks, since its tendency to stretch limits the energy it can absorb.'
        mistake: |-
          The author does fault the claim, but stretching is what lets silk absorb so much energy. In that respect, silk really is superior.
      - text: 'Spider silk outperforms steel in a way that the usual comparison overlooks, making it suitable for many of the tasks that steel now performs.'
        mistake: |-
          The first half is right, but the author draws the opposite lesson. The stretch that makes silk tough would be “ruinous” in a job such as holding up a bridge.
      - text: 'Disagreement among engineers over how strength should be defined has led some of them to propose uses for which spider silk is poorly suited.'
        mistake: |-
          Poorly suited uses are mentioned, but engineers aren’t divided. They have one definition of strength; the ambiguity is in the popular slogan.
      - text: 'A familiar description of spider silk obscures what is exceptional about the material and so can mislead people about what it is good for.'
        correct: true
    rationale: |-
      The author first corrects a slogan: silk’s real distinction is toughness, not strength. “The distinction is not pedantic” then signals why the correction matters. People who believe the slogan propose silk for jobs in which its stretchiness would be a defect.
      The main idea joins the correction to its consequence. Test both halves of a long choice, since one accurate half can carry a false one.

  - id: cid-071
    difficulty: medium
    topic: glass frog transparency
    passage: |-
      Transparency is rare among land vertebrates, partly because red blood cells absorb light strongly and so make even clear tissue visible. Certain glass frogs get around this obstacle. While they sleep on leaves by day, they withdraw most of their red blood cells from circulation and pack them into the liver, which has a reflective coating. The frogs become markedly more transparent and thus harder for predators to spot. On waking, they release the cells, regaining the oxygen supply that activity demands at the cost of some of their camouflage.
    stem: |-
      Which choice best states the main idea of the text?
    choices:
      - text: 'Certain glass frogs are hard for predators to spot because their red blood cells absorb unusually little light.'
        mistake: |-
          The frogs solve the problem by moving the cells out of sight. The text never says that the cells themselves differ from those of other animals.
      - text: 'Certain glass frogs improve their camouflage during rest by temporarily concealing a feature that would give them away.'
        correct: true
      - text: 'Certain glass frogs adjust their circulation so that they are most transparent when their activity might attract predators.'
        mistake: |-
          The timing is reversed. The frogs are most transparent while asleep, and they give up some camouflage when they become active.
      - text: 'Certain glass frogs store red blood cells in the liver in order to save oxygen for their periods of activity.'
        mistake: |-
          The storage is real, but the benefit that the text gives for it is concealment. Oxygen comes up only to explain why the cells are released.
    rationale: |-
      The opening names an obstacle: red blood cells make clear tissue visible. The rest explains how glass frogs get around it, by hiding those cells in the liver while asleep and releasing them on waking.
      A main idea may be put in general terms. Here, “a feature that would give them away” stands for the red blood cells, so translate such phrases back into the passage’s specifics.

  - id: cid-072
    difficulty: hard
    topic: Sei Shonagon’s lists
    passage: |-
      *The Pillow Book*, composed by Sei Shōnagon at the Japanese imperial court around 1000 CE, abounds in lists of things that are elegant, hateful, or awkward. Their confident particularity has led readers to prize them as disclosures of a singular temperament. Critic Elena Vlachos counters that discrimination of this kind was a competitive social accomplishment at court, where a judgment succeeded only if hearers who had not thought of it themselves recognized it at once as right. She does not deny the lists’ originality, but she locates it in Shōnagon’s quickness to articulate what her circle was already disposed to feel; an entry that was truly peculiar to its author would, by that circle’s lights, have been a failure.
    stem: |-
      Based on the text, Vlachos would most likely regard an entry in one of Shōnagon’s lists as successful if it had which effect on its original audience?
    choices:
      - text: 'It made them aware of a response that they were inclined to have but had not put into words.'
        correct: true
      - text: 'It reminded them of a judgment that they had often heard expressed and knew to be accepted at court.'
        mistake: |-
          Agreement is only one of her two conditions. The hearers must also not have “thought of it themselves,” so repeating a familiar opinion wouldn’t count.
      - text: 'It persuaded them to admire something that they had previously been disposed to dislike.'
        mistake: |-
          Winning people over sounds like success in a competition, but Vlachos says that Shōnagon voiced what her circle was “already disposed to feel.” No minds were changed.
      - text: 'It enabled them to recognize at once a temperament that was unlike anyone else’s at court.'
        mistake: |-
          This is what the readers whom Vlachos opposes value. In her view, an entry peculiar to its author would have struck the court as a failure.
    rationale: |-
      Vlachos sets two conditions for success: the hearers “had not thought of it themselves,” yet they “recognized it at once as right.” A good entry was new as a statement but familiar as a feeling, voicing what the circle was already disposed to feel.
      When a text defines something by two conditions, check every choice against both, and keep the critic’s view apart from the one she opposes.

  - id: cid-073
    difficulty: easy
    topic: Pullman porters
    passage: |-
      In the early twentieth century, thousands of Black men worked as porters on the Pullman Company’s railroad sleeping cars. They carried luggage and made beds for long hours and low pay. In 1925, porters formed a union, the Brotherhood of Sleeping Car Porters, led by A. Philip Randolph. The company refused to bargain and fired some members, but the porters kept organizing. In 1937, they finally won a contract that raised their wages and shortened their hours.
    stem: |-
      Which choice best states the main idea of the text?
    choices:
      - text: 'The Pullman Company helped its porters form a union in order to improve service.'
        mistake: |-
          The company opposed the union instead of helping it. According to the text, it refused to bargain and even fired some members.
      - text: 'Randolph was chosen to lead a union because of his years of work as a porter.'
        mistake: |-
          Randolph is named as the union’s leader, but the text doesn’t say why he was chosen or that he ever worked as a porter.
      - text: 'Through years of organized effort, Pullman porters gained better working conditions.'
        correct: true
      - text: 'Pullman porters performed several kinds of tasks for passengers on sleeping cars.'
        mistake: |-
          Porters did carry luggage and make beds, but that is background from one sentence. Most of the text is about their union’s long campaign.
    rationale: |-
      Follow the dates. The porters started with long hours and low pay, formed a union in 1925, kept going despite the company’s resistance, and won higher wages and shorter hours in 1937.
      A main idea should cover that whole path from beginning to end. A statement that matches just one sentence is a supporting detail.

  - id: cid-074
    difficulty: medium
    topic: 'poem: forgotten first language word'
    passage: |-
      The following text is from a poem.
      > My mother had a word for the last warmth
      > a stone gives back after the sun has gone.
      > I had it too. I must have set it down
      > to free my hands for all the newer words.
      > I could call my sister, who would know,
      > and she would say it, and I’d write it out
      > and own it as a tourist owns a shell.
      > So I don’t call. I sit on the back step
      > at dusk, my palm against the cooling slate,
      > and leave the door ajar, in case it comes
      > the way it used to, without being asked.
    stem: |-
      Based on the text, why does the speaker choose not to call the sister?
    choices:
      - text: 'The speaker doubts that the sister would remember the word as their mother used to say it.'
        mistake: |-
          The speaker has no such doubt. The sister “would know” and “would say it”; the trouble is with getting the word that way.
      - text: 'The speaker feels that a word supplied by someone else would not be the speaker’s own as it once was.'
        correct: true
      - text: 'The speaker is ashamed to admit to having given up the family’s language in favor of a newer one.'
        mistake: |-
          The speaker did lose the word while learning newer ones, and shame would be understandable. But the lines leading to “So I don’t call” concern ownership, not embarrassment.
      - text: 'The speaker has found that feeling the stone’s warmth makes having a word for it seem unnecessary.'
        mistake: |-
          The speaker touches the stone in the hope of bringing the word back. Leaving “the door ajar, in case it comes” shows that the word is still wanted.
    rationale: |-
      “So I don’t call” follows from the line before it: told the word, the speaker would “own it as a tourist owns a shell.” A tourist’s shell is a souvenir from a place where the tourist doesn’t belong. The speaker wants the word to return naturally, “without being asked.”
      When a poem gives its reason as a comparison, restate the comparison in literal terms.

  - id: cid-075
    difficulty: hard
    topic: heat pump efficiency
    passage: |-
      Because a heat pump transfers heat rather than generating it, it can deliver several units of heat per unit of electricity. That ratio falls as the gap widens between the temperature of the source, typically outdoor air, and that of the water the pump supplies to a building’s radiators. Only the first of these temperatures is dictated by climate. The second depends on the building: a radiator’s output rises with both its surface area and its temperature, and it need only match the rate at which the rooms lose heat. Insulation, which slows that loss, thus does more for a heat pump than for an electric resistance heater, whose ratio is fixed at one to one.
    stem: |-
      Based on the text, what benefit can insulation provide in a building with a heat pump that it cannot provide in a building with a resistance heater?
    choices:
      - text: 'It can reduce the total amount of heat that must be delivered to keep the rooms at a given temperature.'
        mistake: |-
          Insulation does this, but it does so whatever the heating system. The question asks for the extra benefit that only a heat pump receives.
      - text: 'It can improve the ratio of heat to electricity by raising the temperature of the source from which heat is drawn.'
        mistake: |-
          A warmer source would narrow the gap, but the source is outdoor air, whose temperature is “dictated by climate.” Insulation affects the other side of the gap.
      - text: 'It can lower the electricity used for each unit of heat by allowing smaller radiators to warm the rooms.'
        mistake: |-
          An insulated building could use smaller radiators, but shrinking them doesn’t improve the ratio. Less surface area requires hotter water, which works against the pump.
      - text: 'It can lower the electricity used for each unit of heat by allowing cooler water to warm the rooms.'
        correct: true
    rationale: |-
      Trace the chain. Insulation slows heat loss, so the radiators need less output and can run on cooler water. Cooler water is closer to the outdoor temperature, and a narrower gap means more heat per unit of electricity. A resistance heater’s ratio can’t change.
      The word “thus” marks a conclusion whose steps the author has left for you to assemble from earlier sentences.
