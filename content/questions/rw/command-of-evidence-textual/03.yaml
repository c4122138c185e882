subskill: 'Command of Evidence: Textual'
questions:
  - id: cet-051
    difficulty: easy
    topic: geomagnetic pole drift
    passage: |-
      As lava cools, iron-bearing minerals within it record the direction of the north magnetic pole, much like compass needles frozen in place. Instruments show that the pole has wandered over the past few centuries. Geologist Nino Lomidze, who studies a stack of undisturbed lava flows on a volcanic island, hypothesizes that the pole was also on the move thousands of years ago, when those flows formed.
    stem: |-
      Which finding, if true, would most directly support Lomidze’s hypothesis?
    choices:
      - text: 'The oldest flows in the stack hold more iron-bearing minerals than the youngest flows do.'
        mistake: |-
          This compares flows of different ages, which is a good start. But the amount of iron in a rock doesn’t reveal where the pole was.
      - text: 'Minerals in all the flows point the same way, though the flows formed centuries apart.'
        mistake: |-
          If the frozen needles agree across centuries, the pole seems to have stayed put. That result would count against Lomidze’s idea.
      - text: 'Minerals in flows that formed in different centuries point in different directions.'
        correct: true
      - text: 'Compass readings taken on the island have shifted slightly over the past fifty years.'
        mistake: |-
          These readings show recent movement, which instruments have already established. Lomidze’s hypothesis concerns what the pole was doing thousands of years ago.
    rationale: |-
      Each flow preserves the direction of the pole at the moment the lava cooled. If the pole was moving in ancient times, flows from different centuries should have preserved different directions.
      Before reading the choices, finish this sentence: “If the hypothesis is right, we should see…” Then look for the finding that matches your prediction.

  - id: cet-052
    difficulty: hard
    topic: 'fiction: kite contest judge'
    passage: |-
      In a short story, Mr. Baig, the longtime judge of a seaside kite contest, learns that his granddaughter Hina is among this year’s entrants. Although Mr. Baig never doubts that he is treating every competitor alike, the narrator suggests that his concern for his reputation as an impartial judge is the very thing that keeps him from being one: ______
    stem: |-
      Which quotation from the story most effectively illustrates the claim?
    choices:
      - text: '“He docked Hina’s kite two points that he knew it had not deserved to lose, and all through the prize giving, while the town praised his fairness, he could not look at her.”'
        mistake: |-
          He is unfair here, apparently for the sake of his reputation. But he knows it and feels ashamed, whereas the claim says he never doubts his evenhandedness.
      - text: '“It was a fact, and no fault of his, that the red kite simply had more heart than the others; he would have said so even if he had not taught those small hands to tie its bridle.”'
        mistake: |-
          This does show a bias that he can’t see. Its source, though, is affection for Hina, and the claim traces his bias to worry about his public image.
      - text: '“The other kites had dipped too, but that was the wind; when Hina’s dipped, he felt the whole beach watching his pencil, and he wrote down the fault, glad that rules were rules.”'
        correct: true
      - text: '“Aware of what people might say, he timed Hina’s flight on two watches, as he had every flight that day, and held both up so that the crowd could see he was a man who played no favorites.”'
        mistake: |-
          His concern for his reputation is obvious, but it causes no unfairness. He times Hina exactly as he has timed “every flight that day.”
    rationale: |-
      The quotation must show three things: Mr. Baig judges unequally, he does so because of what others may think, and he doesn’t realize it.
      He excuses other kites’ dips but penalizes Hina’s. He does it while feeling “the whole beach watching.” And he tells himself that “rules were rules.” When a claim has several parts, list them and reject any quotation that misses even one.

  - id: cet-053
    difficulty: easy
    topic: planarian regeneration
    passage: |-
      Planarians are flatworms that can regrow an entire body from a small fragment. Because a fragment cannot feed until it has rebuilt its missing parts, it must rely on nutrients already stored in its tissues. Noting that large fragments hold more stored nutrients than small ones do, a biology student claims that the larger a fragment is, the sooner it will grow a new head.
    stem: |-
      Which finding, if true, would most directly weaken the student’s claim?
    choices:
      - text: 'Large fragments grew new heads about two days before small fragments did.'
        mistake: |-
          This is just the result that the student predicts. It would strengthen the claim, and you were asked for a finding that weakens it.
      - text: 'Large and small fragments both grew new heads sooner in warm water than in cold water.'
        mistake: |-
          Temperature can matter without size being irrelevant. This finding never tells you whether the large fragments finished ahead of the small ones.
      - text: 'Small fragments developed into shorter worms than large fragments did.'
        mistake: |-
          The sizes are compared, but on the wrong measure. The student’s claim concerns how soon a head appears, regardless of the finished worm’s length.
      - text: 'Small fragments grew new heads just as quickly as large fragments did.'
        correct: true
    rationale: |-
      The student links two things: a fragment’s size and the speed at which it grows a head. If small fragments finish just as quickly as large ones, then being larger gives no advantage in speed, and the claim fails.
      To weaken a statement of the form “more of this means more of that,” find a case where the first changes and the second doesn’t.

  - id: cet-054
    difficulty: medium
    topic: sovereign wealth funds
    passage: |-
      Sovereign wealth funds, which invest money on behalf of national governments, often hold shares in a company for decades. Economist Farah Saleh examined sixty manufacturers in which such funds had bought large stakes and found that the manufacturers’ spending on research rose substantially in the five years after the purchases. Saleh concludes that the funds brought about the increases: with a patient shareholder behind them, she argues, executives felt free to pursue projects that would be slow to pay off.
    stem: |-
      Which finding, if true, would most directly weaken Saleh’s conclusion?
    choices:
      - text: 'Most of the manufacturers had approved their larger research budgets before the funds showed any interest in them.'
        correct: true
      - text: 'Few of the research projects that the manufacturers began after the purchases had earned a profit by the end of the five years.'
        mistake: |-
          A lack of profit sounds like bad news, but Saleh says that the projects would be slow to pay off. This fits her account.
      - text: 'Research spending rose less at manufacturers whose executives expected the funds to sell their stakes soon.'
        mistake: |-
          “Rose less” may look damaging. Yet if patient ownership is the cause, executives who doubted their shareholder’s patience should indeed have spent less.
      - text: 'The funds’ managers rarely instructed the manufacturers’ executives to spend more on research.'
        mistake: |-
          Saleh never says that the funds gave orders. In her account, executives chose to spend more because they felt secure, which requires no instructions.
    rationale: |-
      Saleh saw spending rise after the funds invested and concluded that it rose because they invested. But if the larger budgets were approved before the funds took an interest, a patient shareholder can’t be what encouraged the executives. The research plans may even be what attracted the funds.
      When one event follows another, ask when the decision behind it was made. The cause could run in the opposite direction.

  - id: cet-055
    difficulty: hard
    topic: resurrection fern rehydration
    passage: |-
      A resurrection fern’s fronds, whose undersides bear tiny scales, can dry out almost completely and then revive when wetted. In a greenhouse trial, fronds stripped of their scales and then dried were slower to revive than intact fronds were. One member of the research team took this to mean that the scales channel water into a dry frond. Her colleague Linh Trinh contends that the scales’ contribution to revival is over before any water arrives: by retarding evaporation, they give the frond’s cells time to make compounds that limit the damage needing later repair.
    stem: |-
      Which finding, if true, would most directly support Trinh’s explanation over her colleague’s?
    choices:
      - text: 'Stripped fronds revived as quickly as intact ones when the stripped fronds had been dried in more humid air than the intact ones.'
        correct: true
      - text: 'Stripped fronds revived as quickly as intact ones when water was delivered directly into the inner tissues of both kinds of frond.'
        mistake: |-
          Here the handicap vanishes once water is helped inside. That suggests the stripped fronds’ trouble was absorbing water, as Trinh’s colleague believes.
      - text: 'Fronds stripped after they had dried were just as slow to revive as fronds that had been stripped before drying began.'
        mistake: |-
          Timing is the right thing to test, but this outcome hurts Trinh. If the scales’ work ends with drying, removing them afterward should cost nothing.
      - text: 'Among intact fronds dried under identical conditions, those with the densest covering of scales were the first to revive when wetted.'
        mistake: |-
          Both researchers would expect this. More scales could mean slower drying or faster absorption, so the result can’t decide between the two explanations.
    rationale: |-
      Trinh thinks that scales matter only because they slow drying. If so, anything else that slows drying should be able to replace them. Humid air does that, and the stripped fronds then revive normally even though they have no scales to channel water.
      To choose between two explanations, look for a result that one predicts and the other rules out.

  - id: cet-056
    difficulty: easy
    topic: Poverty Point
    passage: |-
      More than 3,000 years ago, people at Poverty Point, in present-day Louisiana, built enormous mounds by piling up basketloads of soil. When a layer of soil lies uncovered for even a few months, rain and plant roots leave marks in it that archaeologists can detect. Impressed by the size of the largest mound, a student hypothesizes that it was built a little at a time, with pauses of many years between layers.
    stem: |-
      Which finding, if true, would most directly weaken the student’s hypothesis?
    choices:
      - text: 'The mound’s present-day surface has been marked by rain and plant roots.'
        mistake: |-
          The top has been exposed ever since the mound was finished, so it would be marked whether the work went quickly or slowly.
      - text: 'The layers inside the mound show no marks left by rain or plant roots.'
        correct: true
      - text: 'The soil in the mound was dug from several different areas near the site.'
        mistake: |-
          This tells you where the builders got their material. They could have dug in several areas during one season or over many generations.
      - text: 'Many of the mound’s buried layers contain traces of roots.'
        mistake: |-
          Root traces would mean that those layers sat uncovered while plants grew. That is evidence of pauses, so it helps the student’s hypothesis.
    rationale: |-
      The text gives you a test: soil left uncovered for a few months gets marked by rain and roots. If the builders had paused for years, the inner layers would carry those marks. Unmarked layers must have been covered quickly, which contradicts the idea of long pauses.
      Missing evidence can weaken a hypothesis when the hypothesis says that the evidence should be there.

  - id: cet-057
    difficulty: hard
    topic: 'fiction: first solo delivery route'
    passage: |-
      In a short story, Dalia drives a bakery’s delivery route by herself for the first time after a summer of riding beside her uncle, whose constant instruction she found stifling. A student observes that the story treats Dalia’s sense of liberation with gentle irony, since the choices she regards as departures from her uncle’s teaching reveal to the reader, though not to her, how thoroughly she has absorbed it.
    stem: |-
      Which quotation from the story most effectively illustrates the student’s observation?
    choices:
      - text: '“Free at last, she took the hill road he had always forbidden, and when the trays slid and the rolls went tumbling, she understood every word he had ever said about it.”'
        mistake: |-
          Her freedom is undercut, so this feels ironic. But she really does defy his teaching, and she is fully aware of the lesson that follows.
      - text: '“Let him keep his list and his endless ‘Bread won’t wait.’ She would go in her own order, which meant the far café first, obviously, since bread was not a thing you kept waiting.”'
        correct: true
      - text: '“She had sworn she would not count the trays twice, as he did, and at the second stop she laughed aloud to hear herself counting them again, in his very singsong.”'
        mistake: |-
          She has absorbed his habit, but she catches herself at it and laughs. The observation requires that the reader notice his influence while Dalia does not.
      - text: '“At each door she knocked twice and stepped back with the tray on her left arm, just as he did, thinking of nothing at all but the next address and whether the rain would hold off until noon.”'
        mistake: |-
          She copies him without noticing, which is half of what you need. Nothing here shows her believing that she is breaking away from his methods.
    rationale: |-
      You need a moment when Dalia thinks she is rebelling but is unknowingly following her uncle. She dismisses his saying “Bread won’t wait” and plans “her own order.” Then she justifies that order with the same saying, slightly reworded, as though it were plain common sense.
      This kind of irony is a gap between what a character believes and what you can see. Check that the quotation contains both sides.

  - id: cet-058
    difficulty: medium
    topic: extended warranties
    passage: |-
      An extended warranty on an appliance typically costs far more than the repairs it is likely to cover, yet such warranties sell well. A common explanation is that buyers overestimate how often appliances break. Consumer psychologist Arjun Varma proposes a different one. In his view, people who buy warranties judge the odds of a breakdown no differently than other shoppers do; what sets them apart is how much they dread the prospect of an unexpected bill.
    stem: |-
      Which finding from a survey of appliance shoppers, if true, would most directly support Varma’s view?
    choices:
      - text: 'Warranty buyers rated breakdowns as more likely than other shoppers did, but both groups reported similar anxiety about surprise expenses.'
        mistake: |-
          The two halves are switched. A difference in estimated odds with no difference in dread supports the common explanation that Varma rejects.
      - text: 'Warranty buyers lost interest in warranties once they were shown how rarely the appliances actually needed repairs.'
        mistake: |-
          If accurate figures change buyers’ minds, then mistaken odds were probably driving the purchases. That points to overestimation as the cause, not dread.
      - text: 'Warranty buyers and other shoppers made similar predictions about breakdowns, and both groups found surprise expenses equally upsetting.'
        mistake: |-
          The first half matches Varma’s view. But if the groups are equally upset by surprise bills, dread can’t be what sets the buyers apart.
      - text: 'Warranty buyers and other shoppers made similar predictions about breakdowns, but the buyers were more troubled by imagining a costly repair.'
        correct: true
    rationale: |-
      Varma makes two predictions: buyers and other shoppers will agree about how likely a breakdown is, and they will differ in how much they fear the bill. Similar predictions paired with greater distress among buyers confirms both.
      When a view says “the difference isn’t this, it’s that,” the best evidence shows a match on the first measure and a gap on the second.

  - id: cet-059
    difficulty: hard
    topic: wordless picture books
    passage: |-
      Education researcher Achieng Wekesa randomly assigned families to share either wordless picture books or versions of the same books with printed text. After two months, children in the wordless group had improved more at constructing stories of their own. Recordings showed that parents in that group, having nothing to read aloud, had on average asked many more open-ended questions. Wekesa maintains that the absence of text does nothing for children in itself: it matters only insofar as it changes how adults talk to them.
    stem: |-
      Which finding from a follow-up study, if true, would most directly weaken Wekesa’s position?
    choices:
      - text: 'Children who paged through wordless books by themselves improved more than children who paged through the versions with text by themselves.'
        correct: true
      - text: 'Children whose parents were coached to ask many questions about the versions with text improved as much as children who shared wordless books.'
        mistake: |-
          This makes wordless books look unnecessary, but that is Wekesa’s own point. If adult questions produce the gains, they should work with either version.
      - text: 'Children whose parents narrated wordless books from a memorized script improved no more than children who heard that script read from the page.'
        mistake: |-
          The wordless advantage disappears here, which may seem damaging. But it disappears exactly when adults’ talk is made identical, just as Wekesa would predict.
      - text: 'Children whose parents asked the most questions about wordless books improved more than other children who shared the same books.'
        mistake: |-
          Everyone in this comparison had wordless books, and the gains tracked the parents’ questions. That strengthens the case that adult talk is what matters.
    rationale: |-
      Wekesa doesn’t just say that wordless books help. She says they help *only* by changing what adults say. Take the adults away, and her view predicts no advantage. If children looking at books alone still gain more from the wordless ones, the format must be doing something by itself.
      To challenge a claim that an effect has just one route, find the effect surviving when that route is closed.

  - id: cet-060
    difficulty: easy
    topic: loanword adaptation
    passage: |-
      Some languages do not allow two consonants to occur side by side. When speakers of such a language borrow a foreign word containing a pair of consonants, they often insert a vowel between the two. Linguist Dara Sok, who studies one of these languages, hypothesizes that its speakers do not rely on one all-purpose vowel but instead insert a copy of whichever vowel comes next in the borrowed word.
    stem: |-
      Which finding about the language, if true, would most directly support Sok’s hypothesis?
    choices:
      - text: 'Speakers pronounce the borrowed word “skin” as “sukin” and “spot” as “supot.”'
        mistake: |-
          A vowel is inserted, but it is “u” both times, whatever follows. That is the all-purpose vowel that Sok says speakers don’t use.
      - text: 'Speakers pronounce the borrowed word “skin” as “sikin” and “spot” as “sopot.”'
        correct: true
      - text: 'Speakers pronounce the borrowed word “skin” as “kin” and “spot” as “pot.”'
        mistake: |-
          These speakers avoid the consonant pair by dropping a sound. No vowel is added, so the finding can’t show that vowels get copied.
      - text: 'Speakers pronounce the borrowed word “skin” as “sokin” and “spot” as “sipot.”'
        mistake: |-
          The inserted vowel does change from word to word. In neither word, however, does it match the vowel that comes next, as Sok predicts.
    rationale: |-
      Sok predicts that the added vowel will match the next vowel in the word. The vowel in “skin” is “i,” so the result should be “sikin.” The vowel in “spot” is “o,” so the result should be “sopot.”
      When a hypothesis states a rule, apply the rule yourself to the examples and see which finding agrees with your results.

  - id: cet-061
    difficulty: medium
    topic: Battle of Adwa
    passage: |-
      In 1896, an invading Italian army left its fortified positions and advanced on a much larger Ethiopian force near Adwa, where the Italians were decisively defeated. The advance is often blamed entirely on the Italians’ own errors and impatience. In a research paper, a student argues that this account gives the Ethiopians too little credit: their commanders, wishing to avoid an assault on the fortifications, actively worked to lure the Italians into the open.
    stem: |-
      Which finding, if true, would most directly support the student’s argument?
    choices:
      - text: 'Ethiopian scouts detected the Italian advance early enough for their commanders to move troops onto favorable ground.'
        mistake: |-
          This credits the Ethiopians with a skillful response once the advance had begun. The student claims that they helped cause it in the first place.
      - text: 'Italian officers underestimated the Ethiopian force because they had miscounted its campfires from a distance.'
        mistake: |-
          A false impression could explain the advance, but this one is the Italians’ own error. It fits the very account that the student is challenging.
      - text: 'Informants who told the Italians that much of the opposing army had gone home were acting on Ethiopian orders.'
        correct: true
      - text: 'Ethiopian commanders agreed in council that an assault on the Italian fortifications would cost too many lives.'
        mistake: |-
          This establishes a motive for luring the Italians out. Having a motive is different from acting on it, and the student says the commanders acted.
    rationale: |-
      The key words are “actively worked to lure.” You need something that the Ethiopians did, before the advance, to make leaving the fortifications look attractive. Sending informants to report that the army had shrunk is just such an action.
      If a claim says that someone deliberately caused an event, evidence that they wanted it or benefited from it falls short.

  - id: cet-062
    difficulty: hard
    topic: wood frog freeze tolerance
    passage: |-
      Wood frogs survive freezing partly by flooding their tissues with glucose. Comparing two populations, physiologist Mina Thapa found that frogs from a mountain pond accumulated more glucose, and withstood lower temperatures, than frogs from a lowland pond. Rather than positing an inherited difference, Thapa points to the mountain’s autumn weather, in which frogs freeze by night and thaw by day. Each such episode releases glucose that is only partly cleared before the next, and this buildup, she argues, fully accounts for the mountain frogs’ advantage.
    stem: |-
      Which finding, if true, would most directly weaken Thapa’s argument?
    choices:
      - text: 'Mountain frogs collected in late autumn withstood lower temperatures than lowland frogs did even when both were tested in the same laboratory.'
        mistake: |-
          A shared laboratory seems to rule out the environment. But by late autumn the mountain frogs would already have been through the episodes that Thapa credits.
      - text: 'Mountain frogs kept from freezing throughout the autumn withstood low temperatures no better than lowland frogs kept under the same conditions.'
        mistake: |-
          The mountain frogs lose their edge when they miss the nightly freezes. That is what should happen if weather, and not ancestry, explains the edge.
      - text: 'Lowland frogs moved to the mountain in summer had higher glucose levels by winter than their siblings that remained at the lowland pond.'
        mistake: |-
          Siblings share their ancestry, so the extra glucose must come from living on the mountain. This gives Thapa’s explanation more support, not less.
      - text: 'Lowland frogs reared from eggs at the mountain pond died at winter temperatures that the local frogs reared alongside them survived.'
        correct: true
    rationale: |-
      If autumn weather “fully accounts” for the advantage, any wood frog that experiences the mountain’s autumn should become as hardy as a mountain frog. Lowland frogs raised there from eggs get the same freezes and thaws. If they still die at temperatures the locals survive, something besides weather, probably inheritance, is involved.
      To separate environment from ancestry, check that the groups shared an environment during the period that matters.

  - id: cet-063
    difficulty: medium
    topic: 'fiction: florist guesses customers’ stories'
    passage: |-
      In a short story, a florist named Mrs. Ferraro passes slow afternoons by guessing why each of her customers is buying flowers. She considers herself a keen observer of other people, but the narrator implies that her guesses owe less to anything she sees in her customers than to a regret of her own: ______
    stem: |-
      Which quotation from the story most effectively illustrates the claim?
    choices:
      - text: '“She noted the new collar, the nick on the chin, the two theater tickets peeping from the wallet, and she had the roses half wrapped before he could ask for them.”'
        mistake: |-
          This guess is built from details that she really sees. It supports her opinion of herself as an observer, which the narrator is questioning.
      - text: '“The lilies she had put down to a funeral turned out to be for a retirement party, but Mrs. Ferraro felt that this came to very nearly the same thing.”'
        mistake: |-
          She guesses wrong and won’t admit it, so her skill looks doubtful. Still, nothing connects the error with a regret from her own life.
      - text: '“Tulips or daisies, old man or schoolgirl, it was generally a sister, she found, and an apology; her own sister’s number lay undialed beside the register.”'
        correct: true
      - text: '“After closing, with no one left to wonder about, she sometimes thought of the orchard she had sold too cheaply and wished that she had kept a single tree.”'
        mistake: |-
          Here is a regret, but it surfaces only after the customers have gone. The claim needs a regret that shapes her guesses about them.
    rationale: |-
      The claim joins two things: her guesses and her own regret. No matter who the customer is, Mrs. Ferraro imagines someone apologizing to a sister, so the guess can’t be coming from observation. The undialed number shows where it does come from: she hasn’t made peace with her own sister.
      A quotation must illustrate the connection that a claim draws, not merely one end of it.

  - id: cet-064
    difficulty: easy
    topic: ballet pointe shoes
    passage: |-
      The stiff toe of a traditional ballet pointe shoe is made from layers of fabric and paste. It softens with use, and a professional dancer may wear out a pair in a single performance. A shoemaker has developed a version with a toe made of molded cork. She claims that although her shoes cost more to make, they stay firm through more hours of dancing than traditional shoes do.
    stem: |-
      Which finding, if true, would most directly weaken the shoemaker’s claim?
    choices:
      - text: 'The cork shoes required more expensive materials than traditional shoes did.'
        mistake: |-
          Higher cost is a drawback, but the shoemaker already admits it. Her claim is about how long the shoes keep their firmness.
      - text: 'Dancers found the cork shoes less comfortable than their traditional shoes.'
        mistake: |-
          Discomfort might keep dancers from buying the shoes, yet it wouldn’t prove the shoemaker wrong. She makes no promise about how they feel.
      - text: 'The cork shoes softened after fewer hours of rehearsal than traditional shoes did.'
        correct: true
      - text: 'Dancers who switched to the cork shoes needed to replace their shoes less often.'
        mistake: |-
          Fewer replacements suggest that the cork shoes last longer. That would back up the shoemaker instead of casting doubt on what she says.
    rationale: |-
      The shoemaker claims one advantage: her shoes stay firm for more hours of dancing. If they actually soften sooner than traditional shoes, the claim is directly contradicted.
      Pin down exactly what is being promised before you look for a weakness. A finding can be bad news for a product and still leave a particular claim about it untouched.

  - id: cet-065
    difficulty: hard
    topic: magnetotactic bacteria
    passage: |-
      Magnetotactic bacteria contain crystals that align the cells with Earth’s magnetic field, whose lines slope steeply into the ground at high latitudes. The bacteria thrive in a narrow band of sediment, with too much oxygen above and too little below. On one account, alignment helps simply by sending cells downward, away from the oxygen-rich surface. Microbiologist Wen Cao argues that in the strain she studies, the field supplies a track but not a direction: it spares cells from wandering sideways, while the oxygen level they sense determines which way along the track they swim.
    stem: |-
      Which finding about the strain, if true, would most directly support Cao’s argument over the other account?
    choices:
      - text: 'Cells released above the band reached it sooner in a steeply sloping field than they did when the field was canceled.'
        mistake: |-
          Cao would expect this, but so would her opponents. For cells that start above the band, following a track and simply heading downward look the same.
      - text: 'Cells released below the band reached it sooner in a steeply sloping field than they did when the field was canceled.'
        correct: true
      - text: 'Cells released below the band reached it just as soon when the field was canceled as they did in a steeply sloping field.'
        mistake: |-
          These cells can evidently sense oxygen, but the field gives them no help. Cao says that the track prevents wandering, so it should shorten the trip.
      - text: 'Cells released within the band left it for deeper sediment more often in a steeply sloping field than when the field was canceled.'
        mistake: |-
          A field that drives cells downward even when the oxygen level is already ideal is supplying a direction. That favors the account that Cao disputes.
    rationale: |-
      The two accounts agree about cells above the band, since both have them moving down. They disagree about cells below it. If the field simply sends cells downward, it should hinder those cells. If it is a two-way track, it should help them climb straight to the band, and that is the result you want.
      Find the situation in which rival explanations make opposite predictions.

  - id: cet-066
    difficulty: easy
    topic: enzymatic plastic recycling
    passage: |-
      Certain enzymes can break the plastic in drink bottles into chemicals that can be used to make new bottles. The plastic is easiest to break down when it is hot, but heat quickly ruins many of these enzymes. Chemist Budi Santoso altered one such enzyme by adding extra bonds to its structure. He hypothesizes that the altered enzyme can keep working at high temperatures longer than the original can.
    stem: |-
      Which finding, if true, would most directly support Santoso’s hypothesis?
    choices:
      - text: 'In a hot tank, the altered enzyme was still breaking down plastic hours after the original enzyme had stopped.'
        correct: true
      - text: 'In a cool tank, the altered enzyme broke down slightly more plastic than the original enzyme did.'
        mistake: |-
          The altered enzyme comes out ahead, but under the wrong conditions. A test in a cool tank can’t show how well it withstands heat.
      - text: 'In a hot tank, the altered enzyme and the original enzyme both stopped working after about an hour.'
        mistake: |-
          The conditions are right, but the result is a tie. Santoso expects the altered enzyme to outlast the original, so this counts against him.
      - text: 'Bottles made from chemicals released by the altered enzyme withstood heat as well as ordinary bottles did.'
        mistake: |-
          This mentions resistance to heat, but it describes the recycled bottles. The hypothesis is about whether the enzyme itself can survive high temperatures.
    rationale: |-
      Santoso’s hypothesis compares two enzymes, altered and original, under one condition, high heat. Supporting it takes a hot test in which the altered enzyme lasts longer. An enzyme that is still working hours after the original has quit fits perfectly.
      For a comparison, check three things in each choice: what is compared, under what conditions, and which one wins.

  - id: cet-067
    difficulty: medium
    topic: Ulugh Beg’s star catalog
    passage: |-
      The star catalog compiled at Ulugh Beg’s observatory in Samarkand in the 1430s lists about a thousand stars, nearly all of which appear in Ptolemy’s catalog from thirteen centuries earlier. Medieval astronomers often updated Ptolemy’s star positions without observing the sky, simply shifting every position by the same amount to allow for the passage of time. A student suspects that the Samarkand positions for the stars of one faint constellation were produced in this way rather than measured afresh.
    stem: |-
      Which finding about the constellation, if true, would most directly weaken the student’s suspicion?
    choices:
      - text: 'Its stars are listed in a different order in the Samarkand catalog than in Ptolemy’s catalog.'
        mistake: |-
          A new order may look like independent work, but a copyist can rearrange a list. The suspicion concerns where the positions themselves came from.
      - text: 'Each of its stars has a position in the Samarkand catalog that differs from Ptolemy’s by an identical amount.'
        mistake: |-
          The word “differs” makes this sound like new measurement. An identical difference for every star, however, is just what the shortcut would produce.
      - text: 'One of its stars that Ptolemy placed much too far north is also too far north in the Samarkand catalog.'
        mistake: |-
          Two independent observers would be unlikely to make the same large error. A shared mistake is a sign of copying, so it strengthens the suspicion.
      - text: 'Two of its stars that Ptolemy placed much too close together are correctly spaced in the Samarkand catalog.'
        correct: true
    rationale: |-
      Shifting every star by the same amount slides the whole pattern across the sky without changing its shape. Any spacing error that Ptolemy made would survive. If the Samarkand catalog fixes such an error, its compilers must have done more than shift his numbers.
      Work out what a suspected method could and couldn’t produce. A result that it couldn’t produce is evidence against it.

  - id: cet-068
    difficulty: hard
    topic: citizens’ assemblies
    passage: |-
      In a citizens’ assembly, residents chosen by lottery spend weeks studying a policy and then issue a recommendation, which often sways voters who took no part. Some scholars attribute this influence to voters’ trust in people like themselves, others to voters’ deference to the well informed. Political scientist Awa Coulibaly contends that neither consideration carries weight without the other. Voters, she argues, treat a recommendation as a proxy for the conclusion they would reach themselves if they had time to investigate.
    stem: |-
      Which finding from an experiment with voters, if true, would most directly support Coulibaly’s contention?
    choices:
      - text: 'A recommendation swayed voters somewhat when its authors were described as either typical residents or well informed, and about twice as much when they were described as both.'
        mistake: |-
          The combination does best, which sounds like Coulibaly’s view. But each trait also works alone here, and she says that neither has weight without the other.
      - text: 'An assembly’s recommendation ceased to sway voters who were told that its members had skipped the briefings, and likewise voters who were told that its members were all unusually wealthy.'
        correct: true
      - text: 'An assembly’s recommendation swayed voters more than an identical one from policy experts did, whether or not the voters were told that the assembly had studied the issue.'
        mistake: |-
          If the assembly wins regardless of whether it is known to have studied, resemblance seems to be enough. That supports the first group of scholars.
      - text: 'An assembly’s recommendation swayed voters more the longer they believed its members had deliberated, even among voters who thought that the members were nothing like them.'
        mistake: |-
          These voters respond to knowledge even when they feel no resemblance to the members. That fits the scholars who stress deference to the well informed.
    rationale: |-
      Coulibaly says that voters need both conditions: the members must be like them and must be informed. So removing either one should erase the influence. Members who skipped the briefings are ordinary but uninformed; members who are all unusually wealthy are informed but unlike most voters. The influence vanishes in both cases.
      “Both are necessary” is a stronger claim than “both help.” Match the evidence to the exact claim.

  - id: cet-069
    difficulty: easy
    topic: 'poem: stones in a wall'
    passage: |-
      In a poem about an old wall that was built without mortar at the edge of a pasture, the speaker examines the stones one by one. The speaker suggests that the wall’s smallest stones, though easy to overlook, are what keep it standing: ______
    stem: |-
      Which quotation from the poem most effectively illustrates the claim?
    choices:
      - text: '“The great gray boulders shoulder all the rest / and have not shifted in a hundred years.”'
        mistake: |-
          These lines do explain what holds the wall up, but they give the credit to the largest stones instead of the smallest.
      - text: '“Pull out one pebble no one ever sees, / and all the proud, broad slabs come sliding down.”'
        correct: true
      - text: '“The little stones are speckled like wrens’ eggs / and shine a moment after every rain.”'
        mistake: |-
          The small stones appear here, but the speaker only admires how they look. Nothing is said about their role in supporting the wall.
      - text: '“Whoever stacked these stones has left no name, / and still the sheep keep to their side of it.”'
        mistake: |-
          Someone is overlooked in these lines, but it is the forgotten builder. The claim is about the importance of the wall’s smallest stones.
    rationale: |-
      The claim says that the small stones go unnoticed and that they hold the wall up. A “pebble no one ever sees” is small and unnoticed. If removing it brings the big slabs “sliding down,” it must have been keeping them in place.
      Poems often make a point through an image, so restate each quotation in plain words and then compare it with the claim.

  - id: cet-070
    difficulty: hard
    topic: anamorphic perspective
    passage: |-
      An anamorphic image looks distorted except from one oblique viewpoint. Artists could approximate the effect by copying a drawing onto an evenly stretched grid, but an exact result requires that the stretching increase with distance from the viewer, a progression that seventeenth-century treatises showed how to construct geometrically. Measuring an anonymous corridor mural from that period, art historian Eleni Katsaros found the progression to be flawless. Since no evenly stretched grid could have yielded it, she concludes that the painter must have been schooled in the geometry of the treatises.
    stem: |-
      Which finding, if true, would most directly undermine Katsaros’s reasoning?
    choices:
      - text: 'An undistorted stencil held before a candle at the mural’s viewpoint casts a shadow with the mural’s proportions.'
        correct: true
      - text: 'Several painters of the period who are known to have studied the treatises continued to use evenly stretched grids.'
        mistake: |-
          This shows that schooling didn’t guarantee an exact result. Katsaros argues in the other direction, that an exact result required schooling, and that could still be true.
      - text: 'An evenly stretched copy of the mural’s design looks convincing to most observers who stand at the intended viewpoint.'
        mistake: |-
          The painter might have gotten away with the easier method. But the measurements show that it wasn’t used, and Katsaros is explaining the precision actually found.
      - text: 'An abandoned first attempt beneath the mural’s surface was laid out on a grid with evenly spaced lines.'
        mistake: |-
          A discarded attempt doesn’t account for the flawless final version. The painter could have tried the simple grid and then turned to the treatises’ geometry.
    rationale: |-
      Katsaros rules out one method, the even grid, and concludes that the painter used the other, formal geometry. She is assuming that no third method exists. If a candle and an ordinary stencil produce the same proportions, the painter could have traced a shadow without knowing any geometry.
      When an argument works by elimination, look for a possibility that was never on its list.

  - id: cet-071
    difficulty: medium
    topic: glyptodont armor
    passage: |-
      Glyptodonts, extinct relatives of armadillos, were covered by thick domes of bony armor, and some species also carried a heavy club at the end of the tail. Such clubs might have been swung at predators or at rival glyptodonts competing for mates. After studying fossils of one club-bearing species, which lived alongside large meat eaters, paleontologist Rosa Quispe proposed that its club served mainly as an addition to the animal’s defenses against predators.
    stem: |-
      Which finding about the species, if true, would most directly weaken Quispe’s proposal?
    choices:
      - text: 'Clubs developed only in adult males, though predators attacked females and juveniles at least as often.'
        correct: true
      - text: 'Clubs were smaller in populations that lived in regions where large predators were comparatively scarce.'
        mistake: |-
          Smaller clubs may sound like a problem, but they turn up where there was less danger. That pattern ties the club to predators, as Quispe does.
      - text: 'The armor was thick enough over the back to resist a predator’s bite, though it left the legs and belly exposed.'
        mistake: |-
          Strong armor might seem to make a club unnecessary. Because it left some parts exposed, however, an extra defense would still have been useful.
      - text: 'The club could be swung with enough force to break the bones of an animal as large as an adult glyptodont.'
        mistake: |-
          This hints at fights between rivals, but it only measures power. A blow that strong would have worked just as well against a large predator.
    rationale: |-
      A weapon meant mainly for predators should appear in the animals that predators attack. If females and young were attacked just as often but had no clubs, defense is a poor explanation. A weapon limited to adult males fits the other possibility in the text, competition for mates.
      To test a claim about a feature’s purpose, ask whether those who would need it actually have it.

  - id: cet-072
    difficulty: hard
    topic: Kanem-Bornu diplomacy
    passage: |-
      In the late sixteenth century, the Central African state of Kanem-Bornu sent embassies first to the Ottoman Empire, which controlled the northern end of its main caravan route, and then to the Ottomans’ rival, Morocco. The second approach is commonly read as a search for a substitute source of military support after the first had proved disappointing. A history student argues instead that Kanem-Bornu never ceased to regard the Ottomans as the partner that mattered and that it courted Morocco chiefly to improve its bargaining position with them.
    stem: |-
      Which finding, if true, would most directly support the student’s argument over the common reading?
    choices:
      - text: 'Ottoman officials offered Kanem-Bornu better terms after spies uncovered the Moroccan negotiations, which the envoys had taken pains to conceal.'
        mistake: |-
          The bargaining position improves, but by accident. A state hoping to pressure the Ottomans would want them to hear about the talks and wouldn’t hide them.
      - text: 'Kanem-Bornu’s envoys set out for Morocco soon after the Ottomans refused a request and asked there for much the same assistance.'
        mistake: |-
          This sequence is exactly what the common reading describes: turned down by one power, Kanem-Bornu tried another. It reveals no plan to influence the Ottomans.
      - text: 'Kanem-Bornu’s envoys made no plans to collect the aid Morocco offered but detoured through an Ottoman provincial capital, where they spoke freely of the offer.'
        correct: true
      - text: 'Moroccan officials welcomed Kanem-Bornu’s envoys chiefly in the hope that an alliance would strengthen Morocco’s own hand in its dealings with the Ottomans.'
        mistake: |-
          This describes the right strategy but assigns it to the wrong party. Morocco’s reasons for receiving the envoys don’t reveal Kanem-Bornu’s reasons for sending them.
    rationale: |-
      The disagreement is about motive. A state seeking a substitute partner would want the Moroccan aid itself. A state seeking leverage would mostly want the Ottomans to know that the aid had been offered. Envoys who ignore the aid but go out of their way to publicize it in Ottoman territory are behaving in the second way.
      Evidence about an intention comes from what the party chose to do, not from how things happened to turn out.

  - id: cet-073
    difficulty: easy
    topic: Maillard browning
    passage: |-
      The brown crust on bread comes largely from the Maillard reaction, in which heat causes sugars to combine with amino acids. For a science fair, a student plans to bake rolls from a single batch of dough after brushing some with lemon juice, which is acidic, some with plain water, and some with a baking soda solution, which is alkaline. She predicts that alkaline conditions will speed up the reaction.
    stem: |-
      Which result, if true, would most directly support the student’s prediction?
    choices:
      - text: 'The rolls brushed with baking soda solution turned brown before any of the other rolls did.'
        correct: true
      - text: 'The rolls brushed with lemon juice turned brown sooner than the rolls brushed with water.'
        mistake: |-
          Faster browning is the right thing to look for, but lemon juice is acidic. The student’s prediction is about the alkaline coating.
      - text: 'The rolls brushed with baking soda solution tasted saltier than the other rolls did.'
        mistake: |-
          This singles out the right rolls but reports the wrong quality. A salty taste doesn’t tell you how quickly the browning reaction took place.
      - text: 'All three groups of rolls turned brown sooner when the oven temperature was raised.'
        mistake: |-
          This shows that heat speeds up browning in every group. It doesn’t compare the alkaline rolls with the others, so it can’t confirm the prediction.
    rationale: |-
      Translate the prediction into the terms of the experiment. “Alkaline conditions” means the baking soda solution, and a faster Maillard reaction means quicker browning. So the student expects the rolls brushed with baking soda to brown first.
      A hypothesis is often stated in scientific language while the results use everyday words. Match each term with what it stands for.

  - id: cet-074
    difficulty: medium
    topic: 'poem: city before sunrise'
    passage: |-
      In a poem, a speaker walks through a city in the hour before sunrise, passing bakers, street sweepers, and drivers. In an essay about the poem, a student claims that the speaker presents the city’s morning as something made by these workers, yet mistaken by those who wake later for something that simply happens on its own.
    stem: |-
      Which quotation from the poem most effectively illustrates the student’s claim?
    choices:
      - text: '“The baker shoulders daybreak from the oven; / the sweeper draws the long street out of shadow; / between them, piece by piece, they build the day.”'
        mistake: |-
          The workers clearly make the morning here, but that is only half the claim. The later risers and their mistaken belief never appear.
      - text: '“The sun needs no one’s help to climb the towers. / It comes up over bakers, over bankers, / and spends the same gold coin on every sill.”'
        mistake: |-
          In these lines it is the speaker who says that morning happens by itself. The claim treats that idea as an error made by other people.
      - text: '“At seven, sleepers stir and smell the loaves / and think with pity of the floury arms / that have been lifting trays for them since three.”'
        mistake: |-
          Both groups are present, but these sleepers know exactly whose labor they are enjoying. The claim requires them to be unaware of the work.
      - text: '“By eight they’ll come downstairs to rinsed, bright curbs, / warm rolls that someone’s wrists still ache from, and remark / how nicely, overnight, the day has grown.”'
        correct: true
    rationale: |-
      Look for both the labor and the failure to notice it. The rinsed curbs and aching wrists show that people worked to prepare the morning. Those who come downstairs at eight say the day “has grown,” as though it were a plant that needed nobody’s effort.
      A word like “yet” in a claim signals two halves, and the right quotation has to cover them both.

  - id: cet-075
    difficulty: hard
    topic: neighbor energy reports
    passage: |-
      For two years, a utility mailed randomly selected households reports comparing their electricity use with their neighbors’. Recipients’ consumption fell relative to that of other customers, and much of the gap remained long after the mailings ended. Such persistence might reflect one-time improvements to the dwellings, like added insulation or more efficient fixtures. Economist Sipho Ncube, however, noting that recipients were no likelier than other customers to claim the utility’s rebates for such improvements, attributes it to routines that the reports prompted and that repetition eventually made automatic.
    stem: |-
      Which finding, if true, would most directly weaken Ncube’s explanation?
    choices:
      - text: 'When surveyed after the mailings had ended, most recipients could not recall the reports and said that they made no conscious effort to save electricity.'
        mistake: |-
          Forgetting the reports seems to rule out their influence. But Ncube says the routines became automatic, and automatic behavior needs neither memory nor conscious effort.
      - text: 'Recipients who later moved to other homes went on using less electricity than other customers who had made similar moves.'
        mistake: |-
          Moving is a good test, but these savings travel with the people and leave the dwellings behind. That is what you would expect of habits.
      - text: 'The gap closed more quickly among recipients whose reports had been stopped after two months than among those who got reports for two years.'
        mistake: |-
          Fading savings may look like trouble for Ncube. Yet if repetition is what fixes a routine, a short run of reports should have a shorter effect.
      - text: 'The gap was undiminished at addresses where recipients had moved out after the mailings ended and new occupants had moved in.'
        correct: true
    rationale: |-
      Routines belong to people, while improvements belong to buildings. When recipients move out, their habits leave with them, so Ncube’s explanation predicts that the savings at that address will end. If new occupants who never got the reports save just as much, the cause must have stayed in the house, rebate or no rebate.
      When two causes usually occur together, seek a case that pulls them apart.
