subskill: Central Ideas and Details
questions:
  - id: cid-051
    difficulty: easy
    topic: four color theorem
    passage: |-
      In 1852, Francis Guthrie wondered whether four colors are enough to fill in any flat map so that no two regions sharing a border have the same color. A child can understand the question, but for more than a century, every attempt to settle it failed. Finally, in 1976, Kenneth Appel and Wolfgang Haken proved that four colors are enough. They succeeded by programming a computer to check far more arrangements of regions than they could have checked by hand.
    stem: |-
      According to the text, how did Appel and Haken settle Guthrie’s question?
    choices:
      - text: 'They found a flat map that requires a fifth color.'
        mistake: |-
          Such a map would have settled the question, but with the opposite answer. Appel and Haken proved that four colors are enough.
      - text: 'They used a method of coloring that Guthrie had developed.'
        mistake: |-
          Guthrie asked the question, but the text credits him with no method for answering it. The successful approach came more than a century later.
      - text: 'They checked each arrangement of regions by hand.'
        mistake: |-
          The words “by hand” appear in the last sentence, but they name what the two couldn’t do. There were too many arrangements for that.
      - text: 'They had a machine examine a large number of cases.'
        correct: true
    rationale: |-
      The question asks how, and the last sentence answers with “They succeeded by.” Appel and Haken programmed a computer to check more arrangements of regions than they could have managed themselves. In other words, a machine examined many cases for them.
      A wrong choice may copy the text’s exact words while the right one rephrases them, so compare meanings.

  - id: cid-052
    difficulty: hard
    topic: 'fiction: lost-and-found attendant'
    passage: |-
      The following text is from a short story. Mrs. Oakes runs a lost-and-found office.
      Anyone might furnish the make and color of a bag who had sat across from it for an hour, coveting it; whereas she had known owners to swear that a green thing was brown. Not that she held it in a man’s favor to be wrong, the world being full of people who had never seen the bag at all. She merely set it on the counter and asked him to open it. Every old clasp has its perversity. Let him discover the trick, and master it handsomely, and she was sorry, but there would be forms. It was the one who dealt it a sideways thump, never pausing in his remarks about the trains, and who would have told you afterward that it opened like any other, that took it home.
    stem: |-
      Based on the text, Mrs. Oakes is most inclined to believe a claimant who displays which quality?
    choices:
      - text: 'A familiarity with the article that the claimant would not be able to put into words'
        correct: true
      - text: 'An ignorance of the article’s appearance that a covetous stranger would not share'
        mistake: |-
          Owners can be wrong about color, but so can people who never saw the bag. She therefore doesn’t hold it “in a man’s favor to be wrong.”
      - text: 'An awareness of a defect in the article that could not be detected by sight'
        mistake: |-
          The owner does get past the faulty clasp, but he isn’t aware of doing anything special. He would tell you that it “opened like any other.”
      - text: 'An indifference to the article that someone scheming to obtain it would not feel'
        mistake: |-
          The thump and the chatter can look like not caring. But the thump is what works the clasp, and her test is how a claimant opens the bag, not how much he values it.
    rationale: |-
      Mrs. Oakes sets aside descriptions, right or wrong, and watches the claimant open the bag. Someone who has to discover the clasp’s trick is a stranger to it. The owner thumps it in just the right way while talking of something else, and would deny that there is any trick. His hands know what he couldn’t tell you.
      Make sure that your answer fits every detail of a story’s deciding example.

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
      By May it was plain that he could not simply bring it back; a delay of that length required something to show for itself. So he oiled the chain and, the oiling having taken him into June, sent away for tires. He would have given much to be asked for it, and more to be asked rudely; one may hand a thing over with some stiffness then, and call the account square. But Mr. Nasser only waved from the bus stop, in all weathers, with a goodwill in which Idris, search as he might, could find no trace of design. The bicycle he could have managed. It was the mornings that mounted up. By September he had begun to think his neighbor rather a hard man.
    stem: |-
      Based on the text, why does Idris come to think of Mr. Nasser as “rather a hard man”?
    choices:
      - text: 'Mr. Nasser has found in a show of patience a more effective way of shaming Idris than any demand would be.'
        mistake: |-
          Idris is shamed, but the patience is no show or tactic. He searches the goodwill for “design,” meaning a hidden purpose, and finds none.
      - text: 'Mr. Nasser has declined to indicate how much Idris must do to the bicycle before the delay will be forgiven.'
        mistake: |-
          The repairs are Idris’s own idea of what he owes, and the bicycle “he could have managed.” What he longs for is a rude request, not a list of terms.
      - text: 'Mr. Nasser has added to what Idris owes him while committing no offense that could be counted against it.'
        correct: true
      - text: 'Mr. Nasser has made so little of the loss that the trouble Idris has taken to make up for it seems wasted.'
        mistake: |-
          Unappreciated effort could breed resentment, but Idris fears that he has done too little, not too much. Each morning at the bus stop makes the debt feel larger.
    rationale: |-
      Idris thinks in terms of an account. A rude demand would be a wrong on the neighbor’s side, letting him call things “square.” Instead, Mr. Nasser waits for the bus with real goodwill, and each such morning is one more kindness to repay. His very blamelessness is what Idris finds “hard.”
      When a character’s judgment seems backward, reconstruct the private logic that leads to it.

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
      Strangers asked to interpret an emoji often disagree, and it has been proposed that the symbols be ranked for reliability by the consensus each commands, the most transparent at the top. Linguist Haruka Hasegawa disputes neither the tallies nor the importance of reliability, understood as the likelihood that a recipient takes a symbol as its sender meant it. But most emoji pass between habitual correspondents, she observes, and correspondents negotiate a meaning only on noticing that one is wanting. A patently obscure symbol provokes a query and thereafter serves the pair unerringly; one whose sense strikes each party as self-evident provokes none, even in the occasional pair to whom different senses are self-evident. First encounters, in short, determine where repairs get made.
    stem: |-
      Which choice best states the main idea of the text?
    choices:
      - text: 'Hasegawa holds that the rankings would overstate consensus, since people who differ about a seemingly clear emoji seldom have occasion to say so.'
        mistake: |-
          Such differences do go unspoken between correspondents. The rankings come from asking strangers directly, though, and Hasegawa doesn’t dispute those tallies of agreement.
      - text: 'Hasegawa holds that the rankings would matter little in practice, since continued use tends to clear up misreadings wherever an emoji is ranked.'
        mistake: |-
          Continued use clears up only the misreadings that people notice. Those involving a seemingly obvious symbol prompt no question, so the repairs are uneven.
      - text: 'Hasegawa holds that the quality that would earn an emoji a high ranking may leave it less dependable in practice than one that lacks that quality.'
        correct: true
      - text: 'Hasegawa holds that a highly ranked emoji may lose its reliability in practice, since habitual correspondents tend to negotiate meanings of their own for it.'
        mistake: |-
          She does doubt highly ranked symbols, but because their meanings are never negotiated. Negotiation happens with obscure symbols, and it makes them more reliable.
    rationale: |-
      High rankings go to symbols that seem transparent. But an obscure emoji gets asked about and then works “unerringly,” while a seemingly obvious one is never discussed, so some pairs keep misreading it. Among regular correspondents, then, seeming clear can make a symbol the less reliable of the two.
      If a passage describes two cases side by side, follow each to its outcome and compare the outcomes yourself.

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
      For years I had been improving people. His remarks to clerks went into me as gravel and came out as “My grandfather wonders whether”; what the clerks said about old men who would not learn the language reached him as regret for the delay. He received these regrets with a contented little nod, and I pitied him, and was proud. Then one day at the pharmacy, tired, I passed along a remark of his exactly as he had made it. “That is not how you usually put it,” he murmured in our own tongue. I was halfway home, and had nearly finished being indignant, before I thought of the clerks, and of all those nods, and what they must have cost; and I could not look at him.
    stem: |-
      Based on the text, what does the narrator finally come to understand about her grandfather’s nods?
    choices:
      - text: 'They concealed his resentment at having his remarks to the clerks softened without his consent.'
        mistake: |-
          He did know about the softening, but he speaks up only when she fails to do it. The nods followed the clerks’ remarks, not his own.
      - text: 'They sustained, for her sake, a fiction that she had believed she was maintaining for his.'
        correct: true
      - text: 'They expressed a trust in her reports that she had abused by keeping the clerks’ opinions from him.'
        mistake: |-
          Her shame could suggest guilt over lying. But a man who can tell how she usually translates him understands the clerks too, so she had kept nothing from him.
      - text: 'They signaled to the clerks, at her expense, that he had no need of the help she took such pride in giving.'
        mistake: |-
          He didn’t need her translations, but he hid that fact. A contented nod after an insult would tell the clerks that he hadn’t understood it.
    rationale: |-
      His comment at the pharmacy reveals that he understands the other language. It follows that he also understood every insult that she disguised as an apology. He nodded contentedly anyway, at some “cost” to himself, letting her go on believing that she was protecting him. He had been protecting her.
      After a story’s revelation, go back and reread the earlier details in its light.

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
      Spider dragline silk is often called stronger than steel, but its real distinction is toughness, the energy that a given mass of material can absorb before breaking. Toughness alone would not make a web useful: a perfectly elastic thread, however tough, would hand an insect’s energy back and fling it clear. Silk instead degrades much of that energy into heat, which a thread a few microns wide sheds almost as it is produced. Enthusiasts who envision massive silk cables for arresting aircraft correctly note that the capacity to absorb energy grows in step with a cable’s volume. They seldom add that surface area, through which alone a cable communicates with the air, does not, or that a protein fiber’s properties hold only within a limited range of temperatures.
    stem: |-
      Which choice best states the main idea of the text?
    choices:
      - text: 'The property that sets silk apart from steel keeps insects from rebounding out of webs but could cause a much thicker cable to overheat.'
        mistake: |-
          This merges two properties. Toughness sets silk apart, but a tough thread could still fling an insect clear. Turning energy into heat is the separate trait that prevents rebounds.
      - text: 'The thinness that enables silk to turn an impact into heat would be lost in a large cable, which might therefore repel what it was meant to arrest.'
        mistake: |-
          Thinness lets a thread get rid of heat; it isn’t what produces the heat. A thick cable would still convert energy and would then have trouble cooling.
      - text: 'Silk is well suited to stopping insects, but its capacity to absorb energy would not increase enough with size for it to stop far heavier objects.'
        mistake: |-
          The author doubts the cables but says that enthusiasts are correct about capacity, which grows in step with volume. What fails to keep up is surface area.
      - text: 'A trait that makes silk’s chief merit serviceable in a web has a by-product that is harmless there but might not be at a much larger scale.'
        correct: true
    rationale: |-
      Keep two traits apart. Toughness is silk’s chief merit. A second trait, turning energy into heat, makes that toughness useful by preventing rebounds. A thin thread sheds the heat at once, but a thick cable has too little surface for its volume, so it could warm enough to harm the fiber.
      Test an abstract choice by filling in each term, and check that a concrete one hasn’t swapped two ideas.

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
